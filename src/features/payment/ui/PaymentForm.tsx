import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';

import { useMoneyFormatter } from '@/entities/settings';
import { useTripUpdate, type Trip } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { formatMoneyInput } from '@/shared/lib/money';
import { Button, useSheetGuard } from '@/shared/ui';

import {
  createPaymentSchema,
  getDefaultPaymentAmount,
  getDefaultPaymentMethod,
  getPaymentFields,
  type Payment,
} from '../model/payment';
import { PaymentFields } from './PaymentFields';

export function PaymentForm({ trip, onSaved }: { trip: Trip; onSaved: () => void }) {
  const { t } = useTranslation('payment');
  const formatMoney = useMoneyFormatter();
  const updateTrip = useTripUpdate();
  const form = useForm({
    resolver: zodResolver(
      createPaymentSchema(trip).refine(({ amount }) => Boolean(amount), {
        path: ['amount'],
        message: t('error.amountRequired'),
      }),
    ),
    defaultValues: {
      amount: formatMoneyInput(getDefaultPaymentAmount(trip)),
      method: getDefaultPaymentMethod(trip),
    },
  });
  useSheetGuard(form.formState.isDirty);

  async function savePayment(payment: Payment): Promise<void> {
    const message = t('recorded', { amount: formatMoney(payment.amount ?? 0) });
    if (await updateTrip(trip, getPaymentFields(trip, payment), message)) onSaved();
  }

  return (
    <FormProvider {...form}>
      <PaymentFields trip={trip} />
      <Button label={t('save')} onPress={form.handleSubmit(savePayment)} />
    </FormProvider>
  );
}
