export { useTripExport } from './model/useTripExport';
