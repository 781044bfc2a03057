import { useCurrency, useMoneyFormatter } from '@/entities/settings';
import { useTranslation } from '@/shared/i18n';
import { formatAmount } from '@/shared/lib/money';
import { Card, Columns, Divider, LabelledValue, MoneyField, Text } from '@/shared/ui';

import type { SettlementForm } from '../model/useSettlementForm';

export function AmountCard({ form }: { form: SettlementForm }) {
  const { t } = useTranslation(['settlement', 'source']);
  const currency = useCurrency();
  const formatMoney = useMoneyFormatter();
  const { totals, direction, amount } = form;
  const dueAmount = Math.abs(totals.balance);
  const isFullAmount = amount === dueAmount;

  return (
    <Card testID="settlement-amount" className="gap-3">
      <Columns>
        <LabelledValue label={t('fares')} value={formatAmount(totals.unpaidFare)} />
        <LabelledValue label={t('commission')} value={formatAmount(-totals.unpaidCommission)} />
        <LabelledValue label={t(`due.${direction}`)} value={formatAmount(dueAmount)} color="accent" />
      </Columns>
      <Divider />
      {direction === 'offset' ? (
        <Text variant="footnote" color="muted">
          {t('offsetHint')}
        </Text>
      ) : (
        <MoneyField
          label={t(`amount.${direction}`)}
          currency={currency}
          value={form.amountText}
          onChangeText={form.setAmountText}
          error={form.error}
          hint={
            isFullAmount
              ? t('remainder.none')
              : t(`remainder.${direction}`, { amount: formatMoney(dueAmount - (amount ?? 0)) })
          }
          action={
            isFullAmount
              ? undefined
              : { label: t('useFullAmount', { amount: formatMoney(dueAmount) }), onPress: form.resetAmount }
          }
        />
      )}
    </Card>
  );
}
