export { type CsvCell, formatCsv, toCsvAmount } from './format-csv';
