import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { useMoneyFormatter } from '@/entities/settings';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { formatAmount } from '@/shared/lib/money';
import { joinParts } from '@/shared/lib/text';
import { type DayKey, DAYS_PER_WEEK } from '@/shared/lib/time';
import { Pressable, Text, useThemeColors, useThemeScheme } from '@/shared/ui';

import { CHART_HEIGHT, findBestDay, layOutBars, VALUE_HEIGHT, type Bar } from '../model/chart-layout';
import type { DayNet } from '../model/earnings';

const VALUE_WIDTH = 150;
const AXIS_LABEL_WIDTH = 44;
const UNSELECTED_OPACITIES = { light: 0.22, dark: 0.38 };

interface BarLabelProps {
  bar: Bar;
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
export function NetChart({ days }: { days: DayNet[] }) {
  const { t } = useTranslation('earnings');
  const { formatDay, formatWeekday } = useFormatters();
  const formatMoney = useMoneyFormatter();
  const colors = useThemeColors();
  const scheme = useThemeScheme();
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
      <Svg aria-hidden width={width} height={CHART_HEIGHT}>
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
            opacity={bar === selected ? 1 : UNSELECTED_OPACITIES[scheme]}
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
