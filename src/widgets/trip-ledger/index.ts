export { LedgerRow, usePassengerLine } from './ui/LedgerRow';
export { TripLedgerScreen } from './ui/TripLedgerScreen';
