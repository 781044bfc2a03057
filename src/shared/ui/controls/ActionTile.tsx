import { Icon, type IconName } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import type { PressHandler } from '../primitives/usePressGuard';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  isDisabled?: boolean;
}

/** An icon above a label. Tiles in one row share its width equally. */
export function ActionTile({ icon, label, onPress, isDisabled }: ActionTileProps) {
  return (
    <Pressable
      disabled={isDisabled}
      onPress={onPress}
      className="min-h-[60px] flex-1 items-center justify-center gap-1 rounded-control bg-soft px-1 py-2"
    >
      <Icon name={icon} size={22} color={isDisabled ? 'border' : 'accent'} />
      <Text
        variant="caption"
        weight="semibold"
        color={isDisabled ? 'muted' : 'primary'}
        maxFontSizeMultiplier={1.3}
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
