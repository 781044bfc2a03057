import { getCurrencySymbol } from '@/shared/lib/money';

import { TextField, type TextFieldProps } from './TextField';

/** Holds the typed text, so that a form can report what parseDecimal rejects. */
export function NumberField({ isInteger, ...props }: TextFieldProps & { isInteger?: boolean }) {
  return (
    <TextField
      inputMode={isInteger ? 'numeric' : 'decimal'}
      autoCorrect={false}
      selectTextOnFocus
      {...props}
    />
  );
}

/** Holds the typed text: fill it with formatMoneyInput and read it with parseMoney. */
export function MoneyField({ currency, ...props }: TextFieldProps & { currency: string }) {
  return <NumberField prefix={getCurrencySymbol(currency)} {...props} />;
}
