import { useMoneyFormatter } from '@/entities/settings';
import { getNetPerKm, sumTrips, type Trip } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { formatAmount } from '@/shared/lib/money';
import { Card, StatRow } from '@/shared/ui';

/** From this rate on, the hundredths are noise: NT$28, but $1.45. */
const WHOLE_UNIT_THRESHOLD = 10_00;

function roundRate(rate: number): number {
  return Math.abs(rate) < WHOLE_UNIT_THRESHOLD ? rate : Math.round(rate / 100) * 100;
}

export function MonthStats({ trips }: { trips: readonly Trip[] }) {
  const { t } = useTranslation('source');
  const formatMoney = useMoneyFormatter();
  const { completedCount, cancelledCount, net } = sumTrips(trips);
  const netPerKm = getNetPerKm(trips);
  return (
    <Card testID="month-stats" variant="outlined" isFlush className="px-1.5 py-3.5">
      <StatRow
        stats={[
          { label: t('stats.completed'), value: String(completedCount) },
          { label: t('stats.net'), value: formatAmount(net) },
          { label: t('stats.netPerKm'), value: netPerKm === null ? '–' : formatMoney(roundRate(netPerKm)) },
          { label: t('stats.cancelled'), value: String(cancelledCount) },
        ]}
      />
    </Card>
  );
}
