import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { useCurrency, useMoneyFormatter } from '@/entities/settings';
import { useTripUpdate, type Trip } from '@/entities/trip';
import { useTranslation } from '@/shared/i18n';
import { formatMoneyInput } from '@/shared/lib/money';
import { Button, MoneyField, SegmentedControl, useSheetGuard } from '@/shared/ui';

import {
  cancellationSchema,
  FEE_PAYERS,
  getCancellationDefaults,
  getCancellationFields,
  type Cancellation,
} from '../model/cancellation';

interface CancellationFormProps {
  trip: Trip;
  onCancelled?: () => void;
  onClose: () => void;
}

export function CancellationForm({ trip, onCancelled, onClose }: CancellationFormProps) {
  const { t } = useTranslation('tripStatus');
  const currency = useCurrency();
  const formatMoney = useMoneyFormatter();
  const updateTrip = useTripUpdate();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(cancellationSchema),
    defaultValues: getCancellationDefaults(trip),
  });
  const { field, fieldState } = useController({ control, name: 'fee' });
  const { field: payerField } = useController({ control, name: 'payer' });
  useSheetGuard(fieldState.isDirty);
  const keepDepositAction = trip.amountPaid
    ? {
        label: t('cancellation.keepDeposit', { amount: formatMoney(trip.amountPaid) }),
        onPress: () => field.onChange(formatMoneyInput(trip.amountPaid)),
      }
    : undefined;

  async function cancelTrip(cancellation: Cancellation): Promise<void> {
    if (!(await updateTrip(trip, getCancellationFields(cancellation), t('done.cancel')))) return;
    onCancelled?.();
    onClose();
  }

  return (
    <>
      <MoneyField
        label={t('cancellation.fee')}
        currency={currency}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        hint={t('cancellation.feeHint')}
        action={keepDepositAction}
      />
      {trip.sourceId !== null && field.value !== '' && (
        <SegmentedControl
          label={t('cancellation.payerLabel')}
          options={FEE_PAYERS.map((value) => ({ value, label: t(`cancellation.payer.${value}`) }))}
          value={payerField.value}
          onChange={payerField.onChange}
        />
      )}
      <View className="flex-row flex-wrap gap-2 pt-1">
        <Button label={t('cancellation.keepTrip')} variant="secondary" className="grow" onPress={onClose} />
        <Button
          label={t('action.cancel')}
          variant="danger"
          className="grow"
          onPress={handleSubmit(cancelTrip)}
        />
      </View>
    </>
  );
}
