import { useController } from 'react-hook-form';

import { useTranslation } from '@/shared/i18n';
import { TextField, type FieldStatus, type TextFieldProps } from '@/shared/ui';

/** A TextField for the value `name` of the enclosing FormProvider. */
export function FormTextField({ name, ...props }: TextFieldProps & { name: string }) {
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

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
