export { SettlementPage } from './ui/SettlementPage';
