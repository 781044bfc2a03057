import { clsx } from 'clsx';
import { View } from 'react-native';

import type { DayKey } from '@/shared/lib/time';

import { Text, type TextColor } from '../primitives/Text';

interface DayNumberProps {
  day: DayKey;
  today: DayKey;
  isSelected: boolean;
}

function getColor({ day, today, isSelected }: DayNumberProps): TextColor {
  if (isSelected) return 'canvas';
  if (day === today) return 'accent';
  return day < today ? 'muted' : 'primary';
}

/** The day of the month in a calendar, in a circle when it is today or selected. */
export function DayNumber(props: DayNumberProps) {
  const { day, today, isSelected } = props;
  const isToday = day === today;
  return (
    <View
      // Android drops the corner radius of a view that gains a background after it has mounted.
      collapsable={false}
      className={clsx(
        'h-8 w-8 items-center justify-center rounded-full',
        isSelected ? 'bg-primary' : isToday && 'bg-accent-tint',
      )}
    >
      <Text
        weight={isSelected || isToday ? 'bold' : 'regular'}
        color={getColor(props)}
        maxFontSizeMultiplier={1.4}
      >
        {Number(day.slice(8))}
      </Text>
    </View>
  );
}
