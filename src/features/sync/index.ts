export type { Rejection } from './model/rejections';
export { SyncEngine } from './model/sync-engine';
export { SyncEngineContext, useSyncEngine, useSyncStatus } from './model/sync-status';
export { startSyncTriggers } from './model/sync-triggers';
export { SYNC_STATUS_APPEARANCE } from './ui/status-appearance';
export { SyncBanner } from './ui/SyncBanner';
