import { useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/shared/ui';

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
