const DECIMAL_STRING = /^(-?)(\d+)(?:\.(\d{1,2}))?$/;

/** Converts integer hundredths to the API's decimal string: 120050 becomes "1200.50". */
export function toDecimalString(hundredths: number): string {
  const digits = String(Math.abs(hundredths)).padStart(3, '0');
  return `${hundredths < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Converts the API's decimal string to integer hundredths without floating-point arithmetic. */
export function fromDecimalString(decimal: string): number {
  const match = DECIMAL_STRING.exec(decimal);
  if (!match) {
    throw new RangeError('decimal must be a number with at most 2 fraction digits');
  }
  const [, sign, integerDigits = '', fractionDigits = ''] = match;
  const hundredths = Number(integerDigits + fractionDigits.padEnd(2, '0'));
  return sign && hundredths > 0 ? -hundredths : hundredths;
}
