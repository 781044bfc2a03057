import { View } from 'react-native';

import { useMoneyFormatter } from '@/entities/settings';
import { useFormatters, useTranslation } from '@/shared/i18n';
import { Card, Divider, IconText, IconTile, PeriodStepper, Text } from '@/shared/ui';

import type { Earnings } from '../model/earnings';
import type { DayRange, PeriodKind } from '../model/period';
import { NetChart } from './NetChart';
import { PeriodStats } from './PeriodStats';

/** A longer amount does not fit beside the arrows at full size on a 360-point screen. */
const MAX_LARGE_AMOUNT_LENGTH = 10;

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

function EmptyPeriod({ kind }: { kind: PeriodKind }) {
  const { t } = useTranslation('earnings');
  return (
    <View className="items-center gap-1 pb-4 pt-3">
      <IconTile icon="stats-chart" size={56} />
      <Text weight="semibold" className="mt-1.5 text-center">
        {t(`emptyTitle.${kind}`)}
      </Text>
      <Text variant="footnote" color="muted" className="text-center">
        {t('emptyMessage')}
      </Text>
    </View>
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
  const { formatDayRange, formatMonth } = useFormatters();
  const formatMoney = useMoneyFormatter();
  const { totals, days } = earnings;
  const netText = formatMoney(totals.net);
  const periodName =
    kind === 'month' ? formatMonth(period.firstDay) : formatDayRange(period.firstDay, period.lastDay);

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="footnote" color="muted">{`${t('net')} · ${periodName}`}</Text>
          <Text
            testID="net-amount"
            variant={netText.length > MAX_LARGE_AMOUNT_LENGTH ? 'heading' : 'amount'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {netText}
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
      {earnings.isEmpty ? <EmptyPeriod kind={kind} /> : <NetChart days={days} />}
      <Divider />
      <PeriodStats totals={totals} />
    </Card>
  );
}
