import fc from 'fast-check';
import Papa from 'papaparse';

import { fromDecimalString } from '../money';
import { formatCsv, toCsvAmount } from './format-csv';

function parseFirstRow(content: string): string[] {
  return Papa.parse<string[]>(content, { delimiter: ',', newline: '\r\n' }).data[0]!;
}

it('starts with a byte order mark and ends each row with CRLF', () => {
  expect(
    formatCsv([
      ['乘客', 'Fare'],
      ['陳', null],
    ]),
  ).toBe('\uFEFF乘客,Fare\r\n陳,\r\n');
});

it.each(['=1+1', '+886912345678', '-2+3', '@SUM(A1)', '\t=1', ' =1', '＝1', '=1\n2'])(
  'escapes the text %j',
  (text) => expect(parseFirstRow(formatCsv([[text]]))).toEqual([`'${text}`]),
);

it('keeps quotes, commas and line breaks inside one cell', () => {
  const text = 'Gate "B", level 2\n舉牌';
  expect(parseFirstRow(formatCsv([[text, 1]]))).toEqual([text, '1']);
});

it('writes every amount exactly and unescaped', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e14, max: 1e14 }), (hundredths) => {
      const [cell] = parseFirstRow(formatCsv([[toCsvAmount(hundredths)]]));
      expect(fromDecimalString(cell!)).toBe(hundredths);
    }),
    { seed: 1 },
  );
});
