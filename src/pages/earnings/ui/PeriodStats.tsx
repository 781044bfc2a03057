import { View } from 'react-native';

import type { TripTotals } from '@/entities/trip';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { formatAmount } from '@/shared/lib/money';
import { Columns, LabelledValue, StatRow } from '@/shared/ui';

/** The number of characters that fit in one row of figures on a 360-point screen. */
const MAX_ROW_LENGTH = 23;

export function PeriodStats({ totals }: { totals: TripTotals }) {
  const { t } = useTranslation('earnings');
  const { formatNumber } = useFormatters();
  const amounts = [
    { label: t('fares'), value: formatAmount(totals.fare) },
    { label: t('costs'), value: formatAmount(totals.costs) },
  ];
  const counts = [
    { label: t('trips'), value: formatNumber(totals.completedCount) },
    { label: t('km'), value: formatNumber(Math.round(totals.km)) },
  ];
  const stats = [...amounts, ...counts];
  const rowLength = stats.reduce((length, { value }) => length + value.length, 0);
  if (rowLength <= MAX_ROW_LENGTH) return <StatRow stats={stats} />;
  return (
    <View className="gap-2">
      {[amounts, counts].map((row, index) => (
        <Columns key={index}>
          {row.map((stat) => (
            <LabelledValue key={stat.label} {...stat} />
          ))}
        </Columns>
      ))}
    </View>
  );
}
