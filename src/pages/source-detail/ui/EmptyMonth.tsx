import { getLedgerTime, type Trip } from '@/entities/trip';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { getMonthStart, toDayKey, type DayKey } from '@/shared/lib/time';
import { EmptyState } from '@/shared/ui';

interface EmptyMonthProps {
  /** Undefined when the source has no trips in any month. */
  latestTrip: Trip | undefined;
  onChangeMonth: (month: DayKey) => void;
}

export function EmptyMonth({ latestTrip, onChangeMonth }: EmptyMonthProps) {
  const { t } = useTranslation('source', { keyPrefix: 'empty' });
  const { formatMonth } = useFormatters();
  if (!latestTrip) return <EmptyState icon="car-sport-outline" title={t('title')} message={t('message')} />;

  const latestMonth = getMonthStart(toDayKey(getLedgerTime(latestTrip)));
  return (
    <EmptyState
      icon="calendar-clear-outline"
      tone="neutral"
      title={t('month')}
      secondaryAction={{
        label: t('showMonth', { month: formatMonth(latestMonth) }),
        onPress: () => onChangeMonth(latestMonth),
      }}
    />
  );
}
