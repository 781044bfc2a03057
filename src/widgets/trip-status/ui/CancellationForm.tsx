import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { useCurrency, useMoneyFormatter } from '@/entities/settings';
import { useTripUpdate, type Trip } from '@/entities/trip';
import { createAmountSchema } from '@/features/payment';
import { useTranslation } from '@/shared/i18n';
import { formatMoneyInput } from '@/shared/lib/money';
import { Button, MoneyField, useSheetGuard } from '@/shared/ui';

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
    resolver: zodResolver(z.object({ fee: createAmountSchema() })),
    defaultValues: { fee: '' },
  });
  const { field, fieldState } = useController({ control, name: 'fee' });
  useSheetGuard(fieldState.isDirty);
  const keepDepositAction = trip.amountPaid
    ? {
        label: t('cancellation.keepDeposit', { amount: formatMoney(trip.amountPaid) }),
        onPress: () => field.onChange(formatMoneyInput(trip.amountPaid)),
      }
    : undefined;

  async function cancelTrip({ fee }: { fee: number | null }): Promise<void> {
    const fields = { status: 'cancelled', cancellationFee: fee || null } as const;
    if (!(await updateTrip(trip, fields, t('done.cancel')))) return;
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
