import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, FormProvider, useForm, useWatch } from 'react-hook-form';

import { useCurrency } from '@/entities/settings';
import { useSource } from '@/entities/source';
import { getPaymentStatus, getReceivable, useTripUpdate, type Trip } from '@/entities/trip';
import { PaymentFields } from '@/features/payment';
import { useTranslation } from '@/shared/i18n';
import { formatMoneyInput } from '@/shared/lib/money';
import { Banner, Button, MoneyField, NumberField, useSheetGuard } from '@/shared/ui';

import {
  applyTypedFare,
  createCompletionSchema,
  getCompletionDefaults,
  getCompletionFields,
  getExpectedAmount,
  type Completion,
  type CompletionFormValues,
} from '../model/completion';

export function CompletionForm({ trip, onSaved }: { trip: Trip; onSaved: () => void }) {
  const { t } = useTranslation('tripStatus');
  const currency = useCurrency();
  const source = useSource(trip.sourceId);
  const updateTrip = useTripUpdate();
  const form = useForm<CompletionFormValues, unknown, Completion>({
    resolver: (values, ...context) => {
      const billedTrip = applyTypedFare(trip, values.fare);
      // The amount field is hidden when nothing is due, so a value left in it must not count.
      const amount = getReceivable(billedTrip) > 0 ? values.amount : '';
      return zodResolver(createCompletionSchema(billedTrip))({ ...values, amount }, ...context);
    },
    defaultValues: getCompletionDefaults(trip),
  });
  useSheetGuard(form.formState.isDirty);
  const billedTrip = applyTypedFare(trip, useWatch({ control: form.control, name: 'fare' }));

  function prefillAmount(fareText: string): void {
    form.setValue('amount', formatMoneyInput(getExpectedAmount(applyTypedFare(trip, fareText))));
  }

  async function completeTrip(completion: Completion): Promise<void> {
    if (await updateTrip(trip, getCompletionFields(trip, completion, source), t('done.complete'))) onSaved();
  }

  return (
    <FormProvider {...form}>
      <Controller
        control={form.control}
        name="distanceKm"
        render={({ field, fieldState }) => (
          <NumberField
            label={t('completion.distance')}
            suffix={t('completion.distanceUnit')}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      {trip.fare === null && (
        <Controller
          control={form.control}
          name="fare"
          render={({ field, fieldState }) => (
            <MoneyField
              label={t('completion.fare')}
              currency={currency}
              value={field.value}
              onChangeText={(text) => {
                field.onChange(text);
                prefillAmount(text);
              }}
              error={fieldState.error?.message}
              hint={t('completion.fareHint')}
            />
          )}
        />
      )}
      {getReceivable(billedTrip) > 0 && <PaymentFields trip={billedTrip} isOptional />}
      {getPaymentStatus(trip) === 'paid' && (
        <Banner icon="checkmark-circle" tone="success" title={t('completion.alreadyPaid')} />
      )}
      <Button label={t('action.complete')} icon="flag" onPress={form.handleSubmit(completeTrip)} />
    </FormProvider>
  );
}
