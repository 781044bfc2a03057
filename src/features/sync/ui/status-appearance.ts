import type { IconName, Tone } from '@/shared/ui';

import type { SyncStatusKind } from '../model/sync-status';

export const SYNC_STATUS_APPEARANCE: Record<SyncStatusKind, { icon: IconName; tone: Tone }> = {
  signedOut: { icon: 'log-in-outline', tone: 'warning' },
  rejected: { icon: 'alert-circle', tone: 'danger' },
  offline: { icon: 'cloud-offline-outline', tone: 'neutral' },
  serverError: { icon: 'cloud-offline-outline', tone: 'neutral' },
  storageError: { icon: 'alert-circle', tone: 'warning' },
  downloading: { icon: 'cloud-download-outline', tone: 'accent' },
  syncing: { icon: 'cloud-upload-outline', tone: 'accent' },
  synced: { icon: 'cloud-done-outline', tone: 'success' },
};
