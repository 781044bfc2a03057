import { useTranslation } from '@/shared/i18n';

import { IconButton } from '../controls/IconButton';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';

interface ClearButtonProps {
  fieldLabel: string;
  /** `icon` goes inside a field, `text` at the end of its label's line. */
  variant?: 'icon' | 'text';
  onPress: () => void;
}

export function ClearButton({ fieldLabel, variant = 'icon', onPress }: ClearButtonProps) {
  const { t } = useTranslation(['ui', 'common']);
  const label = t('clearField', { label: fieldLabel });
  if (variant === 'text') {
    return (
      <Pressable aria-label={label} onPress={onPress} className="min-h-11 min-w-11 justify-center px-2">
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3} className="text-right">
          {t('common:clear')}
        </Text>
      </Pressable>
    );
  }
  return (
    <IconButton
      icon="close-circle"
      iconSize={18}
      color="muted"
      variant="plain"
      label={label}
      onPress={onPress}
    />
  );
}
