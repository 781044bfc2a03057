import { useMoneyFormatter } from '@/entities/settings';
import { getNetPerKm, sumTrips, type Trip } from '@/entities/trip';
import { TripStatsCard } from '@/features/customer-records';
import { useTranslation } from '@/shared/i18n';
import { formatAmount } from '@/shared/lib/money';

/** From this rate on, the hundredths are noise: NT$28, but $1.45. */
const WHOLE_UNIT_THRESHOLD = 10_00;

function roundRate(rate: number): number {
  return Math.abs(rate) < WHOLE_UNIT_THRESHOLD ? rate : Math.round(rate / 100) * 100;
}

export function MonthStats({ trips }: { trips: readonly Trip[] }) {
  const { t } = useTranslation('source');
  const formatMoney = useMoneyFormatter();
  const totals = sumTrips(trips);
  const netPerKm = getNetPerKm(trips);
  return (
    <TripStatsCard
      testID="month-stats"
      totals={totals}
      stats={[
        { label: t('stats.net'), value: formatAmount(totals.net) },
        { label: t('stats.netPerKm'), value: netPerKm === null ? '–' : formatMoney(roundRate(netPerKm)) },
      ]}
    />
  );
}
