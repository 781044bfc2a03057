import { useState } from 'react';

import type { Option } from '../controls/option';
import { ActionSheet } from '../overlays/ActionSheet';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** When given, a field with a value shows a clear button. */
  onClear?: () => void;
  placeholder?: string;
}

/** A field that opens its options in a sheet. */
export function Select<Value>({ options, value, onChange, ...field }: SelectProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        valueText={options.find((option) => option.value === value)?.label ?? null}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={field.label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={options.map((option) => ({
          label: option.label,
          icon: option.icon,
          isSelected: option.value === value,
          onPress: () => onChange(option.value),
        }))}
      />
    </>
  );
}
