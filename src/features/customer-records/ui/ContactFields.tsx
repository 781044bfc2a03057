import { useTranslation } from '@/shared/i18n';
import type { FieldStatus } from '@/shared/ui';

import { FormTextField } from './FormTextField';

interface ContactFieldsProps {
  phoneStatus?: FieldStatus;
  notesPlaceholder: string;
}

/** The `phone` and `notes` values of the enclosing FormProvider. */
export function ContactFields({ phoneStatus, notesPlaceholder }: ContactFieldsProps) {
  const { t } = useTranslation('customers');
  return (
    <>
      <FormTextField
        name="phone"
        label={t('form.phone')}
        icon="call-outline"
        inputMode="tel"
        {...phoneStatus}
      />
      <FormTextField name="notes" label={t('form.notes')} placeholder={notesPlaceholder} multiline />
    </>
  );
}
