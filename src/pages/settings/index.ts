export { HomeAndCostPage } from './ui/HomeAndCostPage';
export { SettingsPage } from './ui/SettingsPage';
