import { View } from 'react-native';

import { useFormatters, useTranslation } from '@/shared/i18n';
import { Text } from '@/shared/ui';

export const LABEL_WIDTH = 54;

interface LineProps {
  instant: number;
  top: number;
  /** The font scale. */
  scale: number;
}

export function HourLine({ instant, top, scale }: LineProps) {
  const { formatTime } = useFormatters();
  return (
    <View
      aria-hidden
      className="absolute inset-x-0 flex-row items-center"
      style={{ top: top - 8 * scale, height: 16 * scale }}
    >
      <Text
        variant="caption"
        color="muted"
        isTabular
        className="pr-2 text-right"
        style={{ width: LABEL_WIDTH * scale }}
      >
        {formatTime(instant)}
      </Text>
      <View className="h-px flex-1 bg-hairline" />
    </View>
  );
}

export function NowLine({ instant, top, scale }: LineProps) {
  const { t } = useTranslation('calendar');
  const { formatTime } = useFormatters();
  return (
    <View
      accessible
      role="img"
      aria-label={t('day.now', { time: formatTime(instant) })}
      className="absolute right-0 flex-row items-center"
      style={{ top: top - 4, left: LABEL_WIDTH * scale - 4, pointerEvents: 'none' }}
    >
      <View className="h-2 w-2 rounded-full bg-accent" />
      <View className="h-0.5 flex-1 bg-accent" />
    </View>
  );
}
