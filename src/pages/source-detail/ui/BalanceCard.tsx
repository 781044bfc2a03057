import { View } from 'react-native';

import { useMoneyFormatter } from '@/entities/settings';
import type { BalanceTotals } from '@/features/customer-records';
import { useTranslation } from '@/shared/i18n';
import { formatAmount } from '@/shared/lib/money';
import { Columns, HeroCard, LabelledValue, Text } from '@/shared/ui';

interface BalanceCardProps {
  totals: BalanceTotals;
  passengerDebt: number;
}

export function BalanceCard({
  totals: { balance, unpaidFare, unpaidCommission },
  passengerDebt,
}: BalanceCardProps) {
  const { t } = useTranslation('source');
  const formatMoney = useMoneyFormatter();
  const fares = { label: t('balance.unpaidFares'), amount: unpaidFare };
  const commission = { label: t('balance.unpaidCommission'), amount: unpaidCommission };
  const [debt, offset] = balance < 0 ? [commission, fares] : [fares, commission];
  const directionLabel = t(balance > 0 ? 'balance.theyOwe' : 'balance.youOwe');

  return (
    <HeroCard testID="source-balance" className="gap-3">
      <View accessible>
        <Text variant="label" color="hero-muted">
          {balance === 0 ? t('balance.even') : directionLabel}
        </Text>
        <Text variant="amount" color="on-hero">
          {formatMoney(Math.abs(balance))}
        </Text>
      </View>
      <Columns>
        <LabelledValue isOnHero label={debt.label} value={formatAmount(debt.amount)} />
        <LabelledValue isOnHero label={offset.label} value={formatAmount(-offset.amount)} />
      </Columns>
      {passengerDebt > 0 && (
        <Text variant="footnote" color="hero-muted" className="border-t border-hero-tint pt-3">
          {t('balance.passengerDebt', { amount: formatMoney(passengerDebt) })}
        </Text>
      )}
    </HeroCard>
  );
}
