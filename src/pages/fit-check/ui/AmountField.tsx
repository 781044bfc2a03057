import { useController } from 'react-hook-form';

import { useTranslation } from '@/shared/i18n';
import { NumberField, useIsLargeText } from '@/shared/ui';

import type { Amounts, AmountsControl } from '../model/amounts-form';

interface AmountFieldProps {
  control: AmountsControl;
  name: keyof Amounts;
  warning?: string;
}

/** A compact field with its label inside. With large text it takes a line of its wrapping row. */
export function AmountField({ control, name, warning }: AmountFieldProps) {
  const { t } = useTranslation('fitCheck');
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const isLargeText = useIsLargeText();
  const label = t(`cost.${name}`);
  return (
    <NumberField
      ref={ref}
      label={label}
      isLabelHidden
      prefix={label}
      placeholder="0"
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      warning={warning}
      style={{ textAlign: 'right' }}
      className={isLargeText ? 'w-full' : 'w-[40%]'}
    />
  );
}
