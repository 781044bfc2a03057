import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useStore, type StoreApi } from 'zustand';

import { formatAudioTime } from '@/entities/capture';
import { MAX_RECORDING_MS } from '@/shared/device';
import { SECOND_MS } from '@/shared/lib/time';
import { Text, useThemeColors } from '@/shared/ui';

import { LEVEL_COUNT, type Meter } from '../model/useRecording';

const HEIGHT = 68;
const BAR_WIDTH = 4;
const BAR_PITCH = 7.4;
const WARNING_PERIOD_MS = 15 * SECOND_MS;

/** The waveform and the timer of a recording. */
export function LevelMeter({ meter }: { meter: StoreApi<Meter> }) {
  const { elapsedMs, levels } = useStore(meter);
  const colors = useThemeColors();
  const isNearLimit = elapsedMs > MAX_RECORDING_MS - WARNING_PERIOD_MS;

  return (
    <View className="items-center gap-4 self-stretch">
      <Svg aria-hidden width="100%" height={HEIGHT} viewBox={`0 0 ${LEVEL_COUNT * BAR_PITCH} ${HEIGHT}`}>
        {Array.from({ length: LEVEL_COUNT }, (_, index) => {
          const level = levels[index];
          const height = Math.max((level ?? 0) * HEIGHT, BAR_WIDTH);
          return (
            <Rect
              key={index}
              x={index * BAR_PITCH + (BAR_PITCH - BAR_WIDTH) / 2}
              y={(HEIGHT - height) / 2}
              width={BAR_WIDTH}
              height={height}
              rx={BAR_WIDTH / 2}
              fill={level === undefined ? colors.border : colors.accent}
            />
          );
        })}
      </Svg>
      <View role="timer" className="flex-row items-baseline gap-1">
        <Text variant="display" color={isNearLimit ? 'danger' : 'primary'} isTabular>
          {formatAudioTime(elapsedMs)}
        </Text>
        <Text weight="semibold" color="muted">{`/ ${formatAudioTime(MAX_RECORDING_MS)}`}</Text>
      </View>
    </View>
  );
}
