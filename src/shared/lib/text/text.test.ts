import { findFoldedRanges, foldText, joinParts } from '.';

describe('foldText', () => {
  it.each([
    ['CI 100', 'ci100'],
    ['ＣＩ　１００', 'ci100'],
    ['臺北車站', '台北車站'],
    ['Da’an', "da'an"],
  ])('gives %s and %s the same key', (left, right) => {
    expect(foldText(left)).toBe(foldText(right));
  });
});

describe('findFoldedRanges', () => {
  it('spans the whitespace inside a match', () => {
    expect(findFoldedRanges('Flight CI 100', 'ci100')).toEqual([{ start: 7, end: 13 }]);
  });

  it('reports UTF-16 offsets after an emoji', () => {
    expect(findFoldedRanges('🚗臺北', '台北')).toEqual([{ start: 2, end: 4 }]);
  });

  it('finds nothing for a blank query', () => {
    expect(findFoldedRanges('Taipei', ' ')).toEqual([]);
  });
});

it('joins only the present parts', () => {
  expect(joinParts(['CI5', null, '', false, '3 pax'])).toBe('CI5 · 3 pax');
});
