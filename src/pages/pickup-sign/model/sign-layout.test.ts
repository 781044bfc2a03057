import fc from 'fast-check';

import { breakSignLines, scaleFontSize } from './sign-layout';

const AREA = { width: 750, height: 370 };

it.each([
  ['Mr Li', ['Mr Li']],
  ['Alexandra Featherstone', ['Alexandra', 'Featherstone']],
  ['王小明先生', ['王小明先生']],
  ['歐陽美玲 小姐', ['歐陽美玲', '小姐']],
  ['A\n\nB', ['A', 'B']],
])('breaks %j into %j', (text, expectedLines) => {
  expect(breakSignLines(text, AREA)).toEqual(expectedLines);
});

it('breaks long Chinese text between characters', () => {
  expect(breakSignLines('歡迎東京商工會議所台灣考察團', AREA)).toHaveLength(2);
});

it('keeps every character in order', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'Wi1 \n王𠮷，😀'), maxLength: 80, size: 'max' });
  fc.assert(
    fc.property(texts, (text) => {
      expect(breakSignLines(text, AREA).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
    { seed: 1 },
  );
});

it('scales the type to the tighter dimension', () => {
  expect(scaleFontSize(40, { width: 150, height: 48 }, AREA)).toBe(196);
});
