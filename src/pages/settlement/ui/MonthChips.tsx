import { getLedgerTime, type Trip } from '@/entities/trip';
import { listTripsUpToMonth } from '@/features/customer-records';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { getMonthStart, toDayKey } from '@/shared/lib/time';
import { Chip, ChipRow } from '@/shared/ui';

const MAX_MONTH_COUNT = 3;

interface MonthChipsProps {
  /** Oldest first. */
  trips: readonly Trip[];
  selectedTrips: readonly Trip[];
  onSelect: (trips: readonly Trip[]) => void;
}

/** Selects all trips, none, or those up to the end of a recent month. */
export function MonthChips({ trips, selectedTrips, onSelect }: MonthChipsProps) {
  const { t } = useTranslation(['settlement', 'common']);
  const { formatMonth } = useFormatters();
  const months = [...new Set(trips.map((trip) => getMonthStart(toDayKey(getLedgerTime(trip)))))].reverse();
  const presets = [
    { label: t('common:all'), trips },
    ...months.slice(1, 1 + MAX_MONTH_COUNT).map((month) => ({
      label: t('upToMonth', { month: formatMonth(month) }),
      trips: listTripsUpToMonth(trips, month),
    })),
    { label: t('selectNone'), trips: [] },
  ];
  return (
    <ChipRow>
      {presets.map((preset) => (
        <Chip
          key={preset.label}
          role="radio"
          label={preset.label}
          isSelected={
            preset.trips.length === selectedTrips.length && preset.trips.at(-1) === selectedTrips.at(-1)
          }
          onPress={() => onSelect(preset.trips)}
        />
      ))}
    </ChipRow>
  );
}
