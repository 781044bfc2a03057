import { fromDecimalString } from './decimal-string';

const MAX_INPUT_LENGTH = 40;
const MAX_INTEGER_DIGITS = 12;
const CURRENCY_PREFIX = /^(?:[A-Z]{0,3}[$€£¥₩฿₱₫₹]|[A-Z]{3}|NT|新?[台臺]幣)/i;
const CURRENCY_SUFFIX = /(?:[元圓塊]整?|[$€£¥₩฿₱₫₹]|TWD|NTD?)$/i;

// Decimal keypads offer only the region's separator, so both conventions are accepted.
// They never disagree: a group has three digits and a fraction has at most two.
const NUMBER_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/,
];

function normalizeInput(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '').replace(/−/g, '-').replace(/。/g, '.');
}

function parseHundredths(text: string): number | null {
  if (text.length > MAX_INPUT_LENGTH || !/\d/.test(text)) return null;
  const sign = text.startsWith('-') ? '-' : '';
  const match = NUMBER_PATTERNS.map((pattern) => pattern.exec(text.slice(sign.length))).find(Boolean);
  if (!match) return null;
  const integerDigits = match[1]?.replace(/[.,]/g, '') || '0';
  if (integerDigits.length > MAX_INTEGER_DIGITS) return null;
  return fromDecimalString(`${sign}${integerDigits}.${match[2] || '0'}`);
}

/**
 * Parses a typed amount ("1,200", "ＮＴ＄１２００", "800元") to integer hundredths.
 * Returns null for blank, malformed or ambiguous text such as "1.200". A minus sign is kept.
 */
export function parseMoney(text: string): number | null {
  const input = normalizeInput(text);
  const sign = input.startsWith('-') ? '-' : '';
  const number = input.slice(sign.length).replace(CURRENCY_PREFIX, '').replace(CURRENCY_SUFFIX, '');
  return parseHundredths(sign + number);
}

/** Parses a typed quantity with at most two fraction digits, such as a distance or a percentage. */
export function parseDecimal(text: string): number | null {
  const hundredths = parseHundredths(normalizeInput(text));
  return hundredths === null ? null : hundredths / 100;
}
