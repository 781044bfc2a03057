import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';

import { useFormatters, useTranslation } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import type { DayKey } from '@/shared/lib/time';
import { DayNumber, Pressable, Skeleton, Text } from '@/shared/ui';

import { limitDots, type Band, type DayMarks, type MarkKind } from '../model/month-overview';

const MAX_DOT_COUNT = 4;

// Conflicts differ in shape as well as in colour.
const DOT_CLASSES: Record<MarkKind, string> = {
  clash: 'bg-danger',
  tight: 'w-0 border-x-[3.5px] border-b-[6px] border-x-transparent border-b-warning-dot',
  upcoming: 'rounded-full bg-accent',
  untimed: 'rounded-full border border-accent',
  over: 'rounded-full bg-border',
};

const BAND_CLASSES: Record<MarkKind, string> = {
  clash: 'bg-danger',
  tight: 'bg-warning-dot',
  upcoming: 'bg-accent',
  untimed: 'bg-accent',
  over: 'bg-border',
};

function Dot({ kind }: { kind: MarkKind }) {
  return (
    <View testID={`dot-${kind}`} className={clsx('h-1.5', kind !== 'tight' && 'w-1.5', DOT_CLASSES[kind])} />
  );
}

function BandSegment({ band: { kind, isFirstDay, isLastDay } }: { band: Band }) {
  const hasConflict = kind === 'clash' || kind === 'tight';
  return (
    <View
      className={clsx(
        'h-1.5 flex-row items-center gap-0.5 self-stretch',
        isFirstDay && 'pl-3',
        isLastDay && 'pr-3',
      )}
    >
      {hasConflict && isFirstDay && <Dot kind={kind} />}
      <View
        testID={`band-${kind}`}
        className={clsx(
          'h-1.5 flex-1',
          BAND_CLASSES[kind],
          isFirstDay && 'rounded-l-full',
          isLastDay && 'rounded-r-full',
        )}
      />
    </View>
  );
}

function DotRow({ dots }: { dots: readonly MarkKind[] }) {
  const shownDots = limitDots(dots, MAX_DOT_COUNT);
  return (
    <View className="h-1.5 flex-row items-center gap-[1.5px]">
      {shownDots.map((kind, index) => (
        <Dot key={index} kind={kind} />
      ))}
      {dots.length > shownDots.length && (
        <Text variant="micro" weight="semibold" color="muted" maxFontSizeMultiplier={1} className="h-3.5">
          {`+${dots.length - shownDots.length}`}
        </Text>
      )}
    </View>
  );
}

interface DayCellProps {
  day: DayKey;
  today: DayKey;
  marks: DayMarks | undefined;
  isSelected: boolean;
  isLoading: boolean;
  onSelect: (day: DayKey) => void;
}

export const DayCell = memo(function DayCell({
  day,
  today,
  marks,
  isSelected,
  isLoading,
  onSelect,
}: DayCellProps) {
  const { t } = useTranslation(['calendar', 'common', 'trip']);
  const { formatDay } = useFormatters();
  const { dots = [], bands = [] } = marks ?? {};
  const kinds = [...dots, ...bands.map(({ kind }) => kind)];
  const label = joinParts([
    formatDay(day),
    day === today && t('common:today'),
    kinds.length > 0 && t('common:tripCount', { count: kinds.length }),
    kinds.includes('clash') && t('clash'),
    kinds.includes('tight') && t('trip:conflict.tight'),
  ]);

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(day)}
      className="min-h-[46px] grow items-center gap-[3px] self-stretch pb-[3px]"
    >
      <DayNumber day={day} today={today} isSelected={isSelected} />
      {isLoading && <Skeleton className="h-1.5 w-5" />}
      {bands.map((band) => (
        <BandSegment key={band.tripId} band={band} />
      ))}
      {dots.length > 0 && <DotRow dots={dots} />}
    </Pressable>
  );
});
