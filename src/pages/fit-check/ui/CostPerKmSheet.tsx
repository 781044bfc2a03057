import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { createSettingsChange, useCurrency, useSettings } from '@/entities/settings';
import { createAmountSchema } from '@/features/payment';
import { useCommit } from '@/shared/commit';
import { useTranslation } from '@/shared/i18n';
import { formatMoneyInput } from '@/shared/lib/money';
import { useLocalStore } from '@/shared/storage';
import { Button, MoneyField, Sheet, useSheetGuard } from '@/shared/ui';

function CostPerKmForm({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation(['fitCheck', 'common']);
  const store = useLocalStore();
  const commit = useCommit();
  const currency = useCurrency();
  const settings = useSettings();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        costPerKm: createAmountSchema().refine((amount) => amount !== null, t('cost.rateRequired')),
      }),
    ),
    defaultValues: { costPerKm: formatMoneyInput(settings.costPerKm) },
  });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'costPerKm' });
  useSheetGuard(fieldState.isDirty);

  const saveCostPerKm = handleSubmit(async (fields) => {
    if (await commit([createSettingsChange(store.accountId, fields)])) onSaved();
  });

  return (
    <>
      <MoneyField
        label={t('cost.rateLabel')}
        isLabelHidden
        currency={currency}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={() => saveCostPerKm()}
        error={fieldState.error?.message}
      />
      <Button label={t('common:save')} onPress={() => saveCostPerKm()} />
    </>
  );
}

export function CostPerKmSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation('fitCheck');
  return (
    <Sheet title={t('cost.rateLabel')} subtitle={t('cost.rateHint')} isOpen={isOpen} onClose={onClose}>
      <CostPerKmForm onSaved={onClose} />
    </Sheet>
  );
}
