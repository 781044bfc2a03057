import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrency } from '@/entities/settings';
import { useTranslation } from '@/shared/i18n';
import {
  DateField,
  MoneyField,
  NumberField,
  Stepper,
  TextField,
  TimeField,
  type FieldProps,
  type TextFieldProps,
} from '@/shared/ui';

import { useEditor, useFormValues } from '../model/editor-context';
import { COUNT_LIMITS } from '../model/form-schema';
import type { FieldName, MoneyFieldName, NumberFieldName, TextFieldName } from '../model/form-values';
import { useFieldStatus } from './useFieldStatus';

type TypedFieldProps<Name> = Partial<TextFieldProps> & { name: Name };

interface PickerProps<Name, Value> extends Partial<FieldProps> {
  name: Name;
  /** Shown while the field follows the pick-up. */
  impliedValue?: Value | null;
  initialValue?: Value | null;
  onClear?: () => void;
}

/** Marks where the screen scrolls to for `name`. */
export function FieldAnchor({ name, children }: { name: FieldName; children: ReactNode }) {
  return (
    <View ref={useEditor().getAnchorRef(name)} collapsable={false}>
      {children}
    </View>
  );
}

function useTypedField(name: TextFieldName | MoneyFieldName | NumberFieldName) {
  const { t } = useTranslation('editor');
  const { form, changeValues, dismissHighlights } = useEditor();
  return {
    ...useFieldStatus(name),
    label: t(`field.${name}`),
    value: useFormValues(name)[name],
    onChangeText: (text: string) => changeValues({ [name]: text }),
    // Clearing the highlight on focus would take the other reading away just as it is needed.
    onBlur: () => {
      dismissHighlights([name]);
      void form.trigger(name);
    },
  };
}

export function FormTextField({ name, ...props }: TypedFieldProps<TextFieldName>) {
  return (
    <FieldAnchor name={name}>
      <TextField {...props} {...useTypedField(name)} />
    </FieldAnchor>
  );
}

export function FormMoneyField({ name, ...props }: TypedFieldProps<MoneyFieldName>) {
  return (
    <FieldAnchor name={name}>
      <MoneyField currency={useCurrency()} {...props} {...useTypedField(name)} />
    </FieldAnchor>
  );
}

export function FormNumberField({ name, ...props }: TypedFieldProps<NumberFieldName>) {
  return (
    <FieldAnchor name={name}>
      <NumberField isInteger={name === 'estDurationMin'} {...props} {...useTypedField(name)} />
    </FieldAnchor>
  );
}

export function FormStepper({ name }: { name: keyof typeof COUNT_LIMITS }) {
  const { t } = useTranslation('editor');
  const { changeValues } = useEditor();
  return (
    <FieldAnchor name={name}>
      <Stepper
        label={t(`field.${name}`)}
        value={useFormValues(name)[name]}
        onChange={(count) => changeValues({ [name]: count })}
        isClearable
        {...COUNT_LIMITS[name]}
        {...useFieldStatus(name)}
      />
    </FieldAnchor>
  );
}

function usePickerField<Name extends `${'pickup' | 'dropoff' | 'flight'}${'Day' | 'Minute'}`>(name: Name) {
  const { form, changeValues } = useEditor();
  return {
    status: useFieldStatus(name),
    value: useFormValues(name)[name],
    onChange: (value: string | number) => {
      changeValues({ [name]: value });
      if (form.getValues('dropoffMinute') !== null) void form.trigger('dropoffMinute');
    },
  };
}

export function FormDateField(props: PickerProps<'pickupDay' | 'dropoffDay' | 'flightDay', string>) {
  const { name, impliedValue = null, ...field } = props;
  const { t } = useTranslation('editor');
  const { status, value, onChange } = usePickerField(name);
  return (
    <FieldAnchor name={name}>
      <DateField
        label={t(`field.${name}`)}
        {...field}
        {...status}
        value={value ?? impliedValue}
        onChange={onChange}
      />
    </FieldAnchor>
  );
}

export function FormTimeField(props: PickerProps<'pickupMinute' | 'dropoffMinute' | 'flightMinute', number>) {
  const { name, ...field } = props;
  const { t } = useTranslation('editor');
  const { status, value, onChange } = usePickerField(name);
  return (
    <FieldAnchor name={name}>
      <TimeField label={t(`field.${name}`)} {...field} {...status} value={value} onChange={onChange} />
    </FieldAnchor>
  );
}
