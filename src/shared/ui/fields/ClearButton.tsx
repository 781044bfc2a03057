import { useTranslation } from '@/shared/i18n';

import { IconButton } from '../controls/IconButton';

export function ClearButton({ fieldLabel, onPress }: { fieldLabel: string; onPress: () => void }) {
  const { t } = useTranslation('ui');
  return (
    <IconButton
      icon="close-circle"
      iconSize={18}
      color="muted"
      variant="plain"
      label={t('clearField', { label: fieldLabel })}
      onPress={onPress}
    />
  );
}
