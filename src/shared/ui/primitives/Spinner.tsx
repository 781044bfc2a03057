import { ActivityIndicator } from 'react-native';

import { useTranslation } from '@/shared/i18n';

import { type ColorName, useThemeColors } from '../theme/theme';

export function Spinner({
  color = 'accent',
  size = 'small',
}: {
  color?: ColorName;
  size?: 'small' | 'large';
}) {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('loading')} size={size} color={useThemeColors()[color]} />;
}
