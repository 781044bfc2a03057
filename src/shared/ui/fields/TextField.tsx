import { type ReactNode, useState } from 'react';

import { Text } from '../primitives/Text';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** Text before the value, such as a currency symbol. */
  prefix?: string;
  /** Text after the value, such as a unit. */
  suffix?: string;
  /** A control at the end of the field, such as an IconButton. */
  trailing?: ReactNode;
}

/** Never rewrites the text while it is typed, so IME composition survives. Normalise on blur or save. */
export function TextField({
  label,
  isLabelHidden,
  icon,
  error,
  warning,
  hint,
  action,
  className,
  prefix,
  suffix,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame {...{ label, isLabelHidden, icon, error, warning, hint, action, className, isFocused }}>
      {prefix ? (
        <Text color="muted" className="-mr-2 pl-3.5">
          {prefix}
        </Text>
      ) : null}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error || warning || hint}
        {...inputProps}
        style={[{ paddingHorizontal: 14 }, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {suffix ? (
        <Text color="muted" className="pr-3.5">
          {suffix}
        </Text>
      ) : null}
      {trailing}
    </FieldFrame>
  );
}
