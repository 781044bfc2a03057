import type { Action } from '../primitives/action';
import { Icon, type IconName } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { SHADOWS } from '../theme/theme';
import { FLOATING_BUTTON_SIZE } from './metrics';

const STYLE = { ...SHADOWS.floating, width: FLOATING_BUTTON_SIZE, height: FLOATING_BUTTON_SIZE };

/** Pass it as a Screen's floatingButton, which positions it. */
export function FloatingButton({ label, onPress, icon = 'add' }: Action & { icon?: IconName }) {
  return (
    <Pressable
      aria-label={label}
      onPress={onPress}
      className="items-center justify-center rounded-full bg-accent"
      style={STYLE}
    >
      <Icon name={icon} size={28} color="on-accent" />
    </Pressable>
  );
}
