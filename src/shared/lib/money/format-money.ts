import { toDecimalString } from './decimal-string';

// English and Traditional Chinese group digits alike, and en-US writes TWD as "NT$" where zh-TW writes "$".
const NUMBER_LOCALE = 'en-US';

// Constructing an Intl.NumberFormat crosses into native code on Hermes.
const numberFormatCache = new Map<string, Intl.NumberFormat>();

function getNumberFormat(fractionDigits: number, currency?: string): Intl.NumberFormat {
  const cacheKey = `${fractionDigits}:${currency}`;
  let numberFormat = numberFormatCache.get(cacheKey);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat(NUMBER_LOCALE, {
      ...(currency && { style: 'currency', currency }),
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    numberFormatCache.set(cacheKey, numberFormat);
  }
  return numberFormat;
}

function formatHundredths(hundredths: number, currency?: string): string {
  const magnitude = Math.abs(Math.round(hundredths));
  const text = getNumberFormat(magnitude % 100 === 0 ? 0 : 2, currency).format(magnitude / 100);
  return hundredths < 0 && magnitude > 0 ? `−${text}` : text;
}

/** Formats hundredths with the symbol of an ISO 4217 currency: "NT$1,200", "NT$1,200.50". */
export function formatMoney(hundredths: number, currency: string): string {
  return formatHundredths(hundredths, currency);
}

/** Formats hundredths without a symbol: "1,200", "1,200.50". */
export function formatAmount(hundredths: number): string {
  return formatHundredths(hundredths);
}

/** Formats hundredths as the initial text of an input: "1200", "1200.50", or "" for null. */
export function formatMoneyInput(hundredths: number | null): string {
  return hundredths === null ? '' : toDecimalString(hundredths).replace(/\.00$/, '');
}

export function getCurrencySymbol(currency: string): string {
  return formatMoney(0, currency).replace(/[\d\s]/g, '');
}
