export { SyncStatusPage } from './ui/SyncStatusPage';
