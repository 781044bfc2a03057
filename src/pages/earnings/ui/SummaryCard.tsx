import { View } from 'react-native';

import { useMoneyFormatter } from '@/entities/settings';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { formatAmount } from '@/shared/lib/money';
import { Card, Divider, IconText, PeriodStepper, StatRow, Text } from '@/shared/ui';

import type { Earnings } from '../model/earnings';
import type { DayRange, PeriodKind } from '../model/period';
import { NetChart } from './NetChart';

interface SummaryCardProps {
  kind: PeriodKind;
  period: DayRange;
  earnings: Earnings;
  comparison: DayRange & { net: number };
  isCurrentPeriod: boolean;
  onStep: (direction: -1 | 1) => void;
}

function NetChange({ net, comparison }: { net: number; comparison: SummaryCardProps['comparison'] }) {
  const { t } = useTranslation('earnings');
  const { formatDayRange } = useFormatters();
  const formatMoney = useMoneyFormatter();
  const difference = net - comparison.net;
  if (comparison.net === 0 || difference === 0) return null;
  const values = {
    amount: formatMoney(Math.abs(difference)),
    period: formatDayRange(comparison.firstDay, comparison.lastDay),
  };
  return difference > 0 ? (
    <IconText icon="trending-up" tone="success" text={t('increase', values)} />
  ) : (
    <IconText icon="trending-down" text={t('decrease', values)} />
  );
}

export function SummaryCard({
  kind,
  period,
  earnings,
  comparison,
  isCurrentPeriod,
  onStep,
}: SummaryCardProps) {
  const { t } = useTranslation('earnings');
  const { formatDayRange, formatMonth, formatNumber } = useFormatters();
  const formatMoney = useMoneyFormatter();
  const { totals, days } = earnings;
  const periodName =
    kind === 'month' ? formatMonth(period.firstDay) : formatDayRange(period.firstDay, period.lastDay);

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="footnote" color="muted">{`${t('net')} · ${periodName}`}</Text>
          <Text testID="net-amount" variant="amount" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(totals.net)}
          </Text>
        </View>
        <PeriodStepper
          previousLabel={t(`previous.${kind}`)}
          nextLabel={t(`next.${kind}`)}
          isNextDisabled={isCurrentPeriod}
          onPrevious={() => onStep(-1)}
          onNext={() => onStep(1)}
        />
      </View>
      <NetChange net={totals.net} comparison={comparison} />
      <NetChart days={days} />
      <Divider />
      <StatRow
        stats={[
          { label: t('fares'), value: formatAmount(totals.fare) },
          { label: t('costs'), value: formatAmount(totals.costs) },
          { label: t('trips'), value: formatNumber(totals.completedCount) },
          { label: t('km'), value: formatNumber(Math.round(totals.km)) },
        ]}
      />
    </Card>
  );
}
