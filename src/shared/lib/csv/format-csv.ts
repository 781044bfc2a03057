import Papa from 'papaparse';

/** A string is text, and is escaped when a spreadsheet could run it. A number never is, so -200 stays numeric. */
export type CsvCell = string | number | null;

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
// Papa's default pattern misses multi-line text, leading spaces and the full-width signs that Excel also accepts.
const FORMULA_START = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** Returns the content of a CSV file with a byte order mark and CRLF after every row. */
export function formatCsv(rows: CsvCell[][]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { newline: '\r\n', escapeFormulae: FORMULA_START })}\r\n`;
}

/** Converts hundredths to a numeric cell: 120050 becomes 1200.5. */
export function toCsvAmount(hundredths: number | null): number | null {
  return hundredths === null ? null : hundredths / 100;
}
