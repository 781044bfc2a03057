import { SOURCE_TYPES } from '@/entities/source';
import { getPaymentStatus, PaymentBadge } from '@/entities/trip';
import { SourcePicker } from '@/features/source-picker';
import { PaymentMethod } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { parseMoney } from '@/shared/lib/money';
import { Columns, SectionTitle, Select } from '@/shared/ui';

import { useEditor, useFormValues } from '../model/editor-context';
import { getSourcePatch } from '../model/form-patches';
import { AddButton } from './AddButton';
import { FieldAnchor, FormMoneyField } from './FormFields';
import { useDisclosure } from './useDisclosure';
import { useFieldStatus } from './useFieldStatus';

function SourceFields() {
  const { t } = useTranslation(['editor', 'trip']);
  const { changeValues } = useEditor();
  const { sourceId, sourceName, sourceType } = useFormValues('sourceId', 'sourceName', 'sourceType');
  const isUnsavedSource = sourceId === null && (sourceName !== null || sourceType !== null);
  return (
    <>
      <FieldAnchor name="sourceId">
        <SourcePicker
          label={t('field.sourceId')}
          sourceId={sourceId}
          unsavedName={sourceName}
          onChange={(source) => changeValues(getSourcePatch(source))}
          {...useFieldStatus('sourceId')}
        />
      </FieldAnchor>
      {isUnsavedSource && (
        <Select
          label={t('field.sourceType')}
          options={SOURCE_TYPES.map((value) => ({ value, label: t(`trip:sourceType.${value}`) }))}
          value={sourceType}
          onChange={(type) => changeValues({ sourceId: null, sourceType: type })}
          onClear={() => changeValues({ sourceType: null })}
        />
      )}
    </>
  );
}

function PaymentMethodField() {
  const { t } = useTranslation(['editor', 'trip']);
  const { changeValues } = useEditor();
  return (
    <FieldAnchor name="paymentMethod">
      <Select
        label={t('field.paymentMethod')}
        options={Object.values(PaymentMethod).map((value) => ({
          value,
          label: t(`trip:paymentMethod.${value}`),
        }))}
        value={useFormValues('paymentMethod').paymentMethod}
        onChange={(paymentMethod) => changeValues({ paymentMethod })}
        onClear={() => changeValues({ paymentMethod: null })}
        {...useFieldStatus('paymentMethod')}
      />
    </FieldAnchor>
  );
}

function PaymentStatusBadge() {
  const { status } = useEditor().subject.input;
  const values = useFormValues('fare', 'amountPaid', 'cancellationFee');
  const paymentStatus = getPaymentStatus({
    status,
    fare: parseMoney(values.fare),
    amountPaid: parseMoney(values.amountPaid),
    cancellationFee: parseMoney(values.cancellationFee),
  });
  return paymentStatus && <PaymentBadge status={paymentStatus} />;
}

function SourceMoneyFields() {
  const { t } = useTranslation('editor');
  const { passengerPayableAmount } = useFormValues('passengerPayableAmount');
  const { isOpen, open } = useDisclosure([
    'passengerPayableAmount',
    'commissionAmount',
    'commissionPaidAmount',
  ]);
  if (!isOpen) return <AddButton label={t('addCommission')} onPress={open} />;
  return (
    <>
      <FormMoneyField
        name="passengerPayableAmount"
        placeholder={t('wholeFare')}
        hint={t(parseMoney(passengerPayableAmount) === 0 ? 'sourcePaysAll' : 'sourcePaysRest')}
      />
      <Columns>
        <FormMoneyField name="commissionAmount" />
        <FormMoneyField name="commissionPaidAmount" />
      </Columns>
    </>
  );
}

export function MoneySection() {
  const { t } = useTranslation('editor');
  const { status } = useEditor().subject.input;
  return (
    <>
      <SectionTitle title={t('section.money')} trailing={<PaymentStatusBadge />} />
      <SourceFields />
      <Columns>
        <FormMoneyField name="fare" />
        <PaymentMethodField />
      </Columns>
      <Columns>
        <FormMoneyField name="amountPaid" />
        <FormMoneyField name="costs" />
      </Columns>
      {status === 'cancelled' && <FormMoneyField name="cancellationFee" />}
      <SourceMoneyFields />
    </>
  );
}
