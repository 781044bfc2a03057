import { formatPhone, parsePhone } from '.';

describe('parsePhone', () => {
  it.each(['0912345678', '0912-345-678', '０９１２ ３４５ ６７８', '+886 912 345 678', '+886 0912345678'])(
    'reads %s',
    (text) => {
      expect(parsePhone(text, 'TW')).toBe('+886912345678');
    },
  );

  it('rejects a number that is too short', () => {
    expect(parsePhone('09123', 'TW')).toBeNull();
  });

  it('reads an international number without a region', () => {
    expect(parsePhone('+81 90 1234 5678', null)).toBe('+819012345678');
  });
});

describe('formatPhone', () => {
  it('uses the national form inside the region', () => {
    expect(formatPhone('+886912345678', 'TW')).toBe('0912 345 678');
  });

  it('keeps the country code outside the region', () => {
    expect(formatPhone('+886912345678', 'JP')).toBe('+886 912 345 678');
  });
});
