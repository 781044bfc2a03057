export { fromDecimalString, toDecimalString } from './decimal-string';
export { formatAmount, formatMoney, formatMoneyInput, getCurrencySymbol } from './format-money';
export { parseDecimal, parseMoney } from './parse-money';
