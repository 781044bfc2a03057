export { EarningsPage } from './ui/EarningsPage';
export { UnpaidPage } from './ui/UnpaidPage';
