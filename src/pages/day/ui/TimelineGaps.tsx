import { clsx } from 'clsx';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { getSpareMin } from '@/entities/trip';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { MINUTE_MS, type TimeRange } from '@/shared/lib/time';
import { Icon, Pressable, Text, useThemeColors } from '@/shared/ui';

import type { Drive } from '../model/timeline-gaps';

/** A shorter drive has no room for a line of text. */
const MIN_LABELLED_DRIVE_MS = 14 * MINUTE_MS;

export function TimelineDrive({ drive: { start, end, connection } }: { drive: Drive }) {
  const { t } = useTranslation('trip');
  const { formatDuration } = useFormatters();
  const colors = useThemeColors();
  const { kind, basis, neededMin } = connection;
  const color = kind === 'unreachable' ? 'danger' : 'muted';
  const text = joinParts([
    basis === 'route'
      ? t('connection.drive', { duration: formatDuration(neededMin) })
      : t(`connection.${basis}`),
    kind !== null &&
      basis !== 'buffer' &&
      t(kind === 'tight' ? 'connection.spare' : 'connection.short', {
        duration: formatDuration(getSpareMin(connection)),
      }),
  ]);

  return (
    <View className="flex-1 flex-row items-center gap-1.5 pl-2.5">
      <View className="my-0.5 w-0.5 self-stretch">
        <Svg width="100%" height="100%" style={{ position: 'absolute' }}>
          <Line x1={1} x2={1} y1={0} y2="100%" stroke={colors[color]} strokeWidth={2} strokeDasharray="2 2" />
        </Svg>
      </View>
      {end - start >= MIN_LABELLED_DRIVE_MS && (
        <>
          <Icon name="car-outline" size={14} color={color} />
          <Text variant="caption" color={color} numberOfLines={1} className="shrink bg-canvas pr-1">
            {text}
          </Text>
        </>
      )}
    </View>
  );
}

interface FreeWindowProps {
  window: TimeRange;
  day: TimeRange;
  onPress: () => void;
}

export function FreeWindow({ window, day, onPress }: FreeWindowProps) {
  const { t } = useTranslation('calendar');
  const { formatTime } = useFormatters();
  const range = `${formatTime(window.start)}–${window.end === day.end ? '24:00' : formatTime(window.end)}`;
  // In a long window the label stays near the adjacent trip, where the view is likely to be.
  return (
    <Pressable
      onPress={onPress}
      className={clsx(
        'my-1 flex-1 rounded-[10px] border border-dashed border-border bg-canvas',
        window.start === day.start && 'justify-end',
      )}
    >
      <View className="max-h-32 flex-1 flex-row items-center justify-center gap-1.5 px-2">
        <Icon name="add" size={16} color="accent" />
        <Text variant="label" color="accent" className="shrink">
          {t('day.free', { range })}
        </Text>
      </View>
    </Pressable>
  );
}
