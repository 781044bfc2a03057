import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { useCurrency, useMoneyFormatter } from '@/entities/settings';
import { getAmountToCollect, getReceivable, type TripFields } from '@/entities/trip';
import { PaymentMethod } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { formatMoneyInput, parseMoney } from '@/shared/lib/money';
import { Chip, ChipRow, MoneyField, SegmentedControl, Text } from '@/shared/ui';

import type { PaymentFormValues } from '../model/payment';

interface PaymentFieldsProps {
  trip: TripFields;
  /** Offers "Not paid yet" among the preset amounts. */
  isOptional?: boolean;
}

/** The amount and method of one payment, inside a FormProvider whose values include PaymentFormValues. */
export function PaymentFields({ trip, isOptional }: PaymentFieldsProps) {
  const { t } = useTranslation(['payment', 'trip']);
  const currency = useCurrency();
  const formatMoney = useMoneyFormatter();
  const { control } = useFormContext<PaymentFormValues>();
  const { field: amountField, fieldState } = useController({ control, name: 'amount' });
  const { field: methodField } = useController({ control, name: 'method' });

  const receivable = getReceivable(trip);
  const passengerPart = getAmountToCollect(trip);
  const amount = parseMoney(amountField.value) ?? 0;
  const presets = [
    {
      name: 'passengerPart',
      amount: passengerPart,
      isShown: passengerPart > 0 && passengerPart < receivable,
    },
    { name: 'full', amount: receivable, isShown: receivable > 0 },
    { name: 'none', amount: 0, isShown: isOptional },
  ] as const;

  function formatRemainder(): string | undefined {
    if (amount < 0 || amount > receivable) return undefined;
    if (amount === receivable) return t('remainder.none');
    const payer = amount >= passengerPart ? 'source' : 'any';
    return t(`remainder.${payer}`, { amount: formatMoney(receivable - amount) });
  }

  return (
    <>
      <View className="gap-1">
        <MoneyField
          label={t('amount')}
          currency={currency}
          value={amountField.value}
          onChangeText={amountField.onChange}
          onBlur={amountField.onBlur}
          error={fieldState.error?.message}
          hint={formatRemainder()}
        />
        <ChipRow isWrapping>
          {presets
            .filter(({ isShown }) => isShown)
            .map((preset) => (
              <Chip
                key={preset.name}
                label={t(`preset.${preset.name}`, { amount: formatMoney(preset.amount) })}
                isSelected={preset.amount === amount}
                onPress={() => amountField.onChange(formatMoneyInput(preset.amount))}
              />
            ))}
        </ChipRow>
      </View>
      <View className="gap-1.5">
        <Text aria-hidden variant="label">
          {t('method')}
        </Text>
        <SegmentedControl
          label={t('method')}
          options={Object.values(PaymentMethod).map((value) => ({
            value,
            label: t(`trip:paymentMethod.${value}`),
          }))}
          value={methodField.value}
          onChange={methodField.onChange}
        />
      </View>
    </>
  );
}
