import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { useCurrency } from '@/entities/settings';
import { SOURCE_ICONS, SOURCE_TYPES } from '@/entities/source';
import { ContactFields, FormTextField } from '@/features/customer-records';
import { PaymentMethod } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { getCurrencySymbol } from '@/shared/lib/money';
import { Chip, ChipRow, SectionTitle, SegmentedControl, Text, type FieldStatus } from '@/shared/ui';

import { COMMISSION_KINDS, type SourceFormValues } from '../model/source-form';

function FieldGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={label} className="gap-1.5">
      <Text aria-hidden variant="label">
        {label}
      </Text>
      {children}
    </View>
  );
}

function TypeField() {
  const { t } = useTranslation(['source', 'trip']);
  const { field } = useController<SourceFormValues, 'type'>({ name: 'type' });
  return (
    <FieldGroup label={t('editor.type')}>
      <ChipRow isWrapping>
        {SOURCE_TYPES.map((type) => (
          <Chip
            key={type}
            role="radio"
            icon={SOURCE_ICONS[type]}
            label={t(`trip:sourceType.${type}`)}
            isSelected={type === field.value}
            onPress={() => field.onChange(type)}
          />
        ))}
      </ChipRow>
    </FieldGroup>
  );
}

function CommissionField() {
  const { t } = useTranslation('source');
  const currency = useCurrency();
  const { field } = useController<SourceFormValues, 'commission.kind'>({ name: 'commission.kind' });
  const kind = field.value;
  return (
    <FieldGroup label={t('editor.commission')}>
      <SegmentedControl
        label={t('editor.commission')}
        options={COMMISSION_KINDS.map((value) => ({ value, label: t(`editor.commissionKind.${value}`) }))}
        value={kind}
        onChange={field.onChange}
      />
      {kind !== 'none' && (
        <FormTextField
          key={kind}
          name={`commission.${kind}`}
          label={t(`editor.commissionValue.${kind}`)}
          inputMode="decimal"
          className="mt-1.5"
          {...(kind === 'percent' ? { suffix: '%' } : { prefix: getCurrencySymbol(currency) })}
        />
      )}
    </FieldGroup>
  );
}

/** The values that choosing this source fills in on a trip. */
function TripDefaultFields() {
  const { t } = useTranslation(['source', 'trip']);
  const { field: payerField } = useController<SourceFormValues, 'payer'>({ name: 'payer' });
  const { field: methodField } = useController<SourceFormValues, 'paymentMethod'>({ name: 'paymentMethod' });
  return (
    <>
      <View className="mt-2 gap-0.5">
        <SectionTitle title={t('editor.defaults')} />
        <Text variant="footnote" color="muted">
          {t('editor.defaultsHint')}
        </Text>
      </View>

      <FieldGroup label={t('editor.payer')}>
        <SegmentedControl
          label={t('editor.payer')}
          options={(['passenger', 'source'] as const).map((value) => ({
            value,
            label: t(`editor.payerKind.${value}`),
          }))}
          value={payerField.value}
          onChange={payerField.onChange}
        />
      </FieldGroup>
      <CommissionField />
      <FieldGroup label={t('editor.paymentMethod')}>
        <ChipRow isWrapping>
          {Object.values(PaymentMethod).map((method) => (
            <Chip
              key={method}
              label={t(`trip:paymentMethod.${method}`)}
              isSelected={method === methodField.value}
              onPress={() => methodField.onChange(method === methodField.value ? null : method)}
            />
          ))}
        </ChipRow>
      </FieldGroup>
    </>
  );
}

export function SourceFields({ nameStatus }: { nameStatus: FieldStatus }) {
  const { t } = useTranslation('source', { keyPrefix: 'editor' });
  return (
    <>
      <FormTextField name="name" label={t('name')} placeholder={t('namePlaceholder')} {...nameStatus} />
      <TypeField />
      <TripDefaultFields />
      <SectionTitle title={t('contact')} className="mt-2" />
      <ContactFields notesPlaceholder={t('notesPlaceholder')} />
    </>
  );
}
