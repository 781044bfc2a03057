import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { useMoneyFormatter } from '@/entities/settings';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { formatAmount } from '@/shared/lib/money';
import { joinParts } from '@/shared/lib/text';
import { type DayKey, DAYS_PER_WEEK } from '@/shared/lib/time';
import { Pressable, Text, useThemeColors } from '@/shared/ui';

import type { Earnings } from '../model/earnings';

const PLOT_HEIGHT = 92;
const VALUE_HEIGHT = 22;
const VALUE_WIDTH = 120;
const AXIS_LABEL_WIDTH = 44;
const EMPTY_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 26;
const UNSELECTED_OPACITY = 0.22;

type Days = Earnings['days'];

function layOutBars(days: Days, width: number) {
  const highestNet = Math.max(0, ...days.map(({ net }) => net));
  const lowestNet = Math.min(0, ...days.map(({ net }) => net));
  const scale = PLOT_HEIGHT / (highestNet - lowestNet || 1);
  const baselineY = VALUE_HEIGHT + PLOT_HEIGHT + lowestNet * scale;
  const slotWidth = width / days.length;
  const barWidth = Math.min(slotWidth * 0.68, MAX_BAR_WIDTH);
  const bars = days.map(({ day, net }, index) => {
    const height = Math.max(Math.abs(net) * scale, EMPTY_BAR_HEIGHT);
    return {
      day,
      net,
      centerX: (index + 0.5) * slotWidth,
      y: net < 0 ? baselineY : baselineY - height,
      height,
    };
  });
  return { bars, barWidth, baselineY: lowestNet < 0 ? baselineY : null };
}

function findBestDay(days: Days): DayKey | undefined {
  const best = days.reduce((highest, candidate) => (candidate.net > highest.net ? candidate : highest));
  return best.net > 0 ? best.day : undefined;
}

interface BarLabelProps {
  bar: ReturnType<typeof layOutBars>['bars'][number];
  chartWidth: number;
  isWeek: boolean;
}

/** A month's bars are narrower than the label, so it names the day and sits above all of them. */
function BarLabel({ bar, chartWidth, isWeek }: BarLabelProps) {
  const { formatShortDay } = useFormatters();
  const left = bar.centerX - VALUE_WIDTH / 2;
  const centered = { left, width: VALUE_WIDTH, alignItems: 'center' } as const;
  const edge = left < 0 ? { left: 0 } : { right: 0 };
  const isAtEdge = !isWeek && (left < 0 || left + VALUE_WIDTH > chartWidth);
  return (
    <View
      className="absolute"
      style={[isAtEdge ? edge : centered, { top: isWeek ? bar.y - VALUE_HEIGHT + 2 : 2 }]}
    >
      <Text variant="caption" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {joinParts([!isWeek && formatShortDay(bar.day), formatAmount(bar.net)])}
      </Text>
    </View>
  );
}

/** Net income by day. The best day is selected until a bar is tapped. */
export function NetChart({ days }: { days: Days }) {
  const { t } = useTranslation('earnings');
  const { formatDay, formatWeekday } = useFormatters();
  const formatMoney = useMoneyFormatter();
  const colors = useThemeColors();
  const [width, setWidth] = useState(0);
  const [tappedDay, setTappedDay] = useState<DayKey>();
  const { bars, barWidth, baselineY } = layOutBars(days, width);
  const selectedDay = days.some(({ day }) => day === tappedDay) ? tappedDay : findBestDay(days);
  const selected = bars.find(({ day }) => day === selectedDay);
  const isWeek = days.length === DAYS_PER_WEEK;

  return (
    <View
      role="group"
      aria-label={t('chart')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg aria-hidden width={width} height={VALUE_HEIGHT + PLOT_HEIGHT + EMPTY_BAR_HEIGHT}>
        {baselineY !== null && <Line x2={width} y1={baselineY} y2={baselineY} stroke={colors.border} />}
        {bars.map((bar) => (
          <Rect
            key={bar.day}
            x={bar.centerX - barWidth / 2}
            y={bar.y}
            width={barWidth}
            height={bar.height}
            rx={Math.min(barWidth / 4, bar.height / 2)}
            fill={bar.net < 0 ? colors.danger : colors.accent}
            opacity={bar === selected ? 1 : UNSELECTED_OPACITY}
          />
        ))}
      </Svg>
      <View aria-hidden className="mt-1 h-5">
        {bars
          .filter((_bar, index) => isWeek || index % DAYS_PER_WEEK === 0)
          .map(({ day, centerX }) => (
            <View
              key={day}
              className="absolute items-center"
              style={{ left: centerX - AXIS_LABEL_WIDTH / 2, width: AXIS_LABEL_WIDTH }}
            >
              <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
                {isWeek ? formatWeekday(day) : Number(day.slice(-2))}
              </Text>
            </View>
          ))}
      </View>
      {selected && <BarLabel bar={selected} chartWidth={width} isWeek={isWeek} />}
      <View className="absolute inset-0 flex-row">
        {days.map(({ day, net }) => (
          <Pressable
            key={day}
            aria-label={`${formatDay(day)}: ${formatMoney(net)}`}
            onPress={() => setTappedDay(day)}
            className="flex-1"
          />
        ))}
      </View>
    </View>
  );
}
