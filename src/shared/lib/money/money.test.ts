import fc from 'fast-check';

import {
  formatAmount,
  formatMoney,
  formatMoneyInput,
  fromDecimalString,
  parseDecimal,
  parseMoney,
  toDecimalString,
} from '.';

const amounts = fc.integer({ min: -99_999_999_999, max: 99_999_999_999 });

describe('parseMoney', () => {
  it.each([
    ['1200', 120_000],
    ['1,200', 120_000],
    [' 1 200 ', 120_000],
    ['１，２００', 120_000],
    ['NT$1,200', 120_000],
    ['nt 1200', 120_000],
    ['1200元', 120_000],
    ['19.99', 1999],
    ['12,5', 1250],
    ['1.200,50', 120_050],
    ['.5', 50],
    ['-40', -4000],
  ])('reads %s', (text, expected) => {
    expect(parseMoney(text)).toBe(expected);
  });

  it.each(['', 'NT$', '.', 'abc', '1.200', '0,500', '1,2,3', '1e3', '12k', '--5', '9'.repeat(13)])(
    'rejects "%s"',
    (text) => {
      expect(parseMoney(text)).toBeNull();
    },
  );

  it.each([
    ['formatMoney', (amount: number) => formatMoney(amount, 'TWD')],
    ['formatAmount', formatAmount],
    ['formatMoneyInput', formatMoneyInput],
  ])('inverts %s', (_name, format) => {
    fc.assert(
      fc.property(amounts, (amount) => parseMoney(format(amount)) === amount),
      { seed: 1 },
    );
  });
});

it('parses a full-width decimal quantity', () => {
  expect(parseDecimal('４６．５')).toBe(46.5);
});

describe('formatMoney', () => {
  it('omits the fraction of a whole amount', () => {
    expect(formatMoney(120_000, 'TWD')).toBe('NT$1,200');
  });

  it('shows both fraction digits when there are cents', () => {
    expect(formatMoney(120_050, 'TWD')).toBe('NT$1,200.50');
  });

  it('puts the minus sign before the symbol', () => {
    expect(formatMoney(-46_000, 'TWD')).toBe('−NT$460');
  });
});

describe('decimal strings', () => {
  it('round-trip every amount', () => {
    fc.assert(
      fc.property(amounts, (amount) => fromDecimalString(toDecimalString(amount)) === amount),
      { seed: 1 },
    );
  });

  it('reject a third fraction digit', () => {
    expect(() => fromDecimalString('1.234')).toThrow(RangeError);
  });
});
