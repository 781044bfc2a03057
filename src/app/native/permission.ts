import type { PermissionResponse } from 'expo';

import type { Permission } from '@/shared/device';

type PermissionCall = () => Promise<PermissionResponse>;

/**
 * Android reports `denied` once an "Only this time" grant has expired, and only a new prompt restores it.
 * So a permission that can be requested again is `undetermined` until it is refused in this process.
 */
export function createPermission(getAsync: PermissionCall, requestAsync: PermissionCall): Permission {
  let isRefused = false;
  return {
    async getPermission() {
      const { status, canAskAgain } = await getAsync();
      return status === 'denied' && canAskAgain && !isRefused ? 'undetermined' : status;
    },
    async requestPermission() {
      const { status } = await requestAsync();
      isRefused = status !== 'granted';
      return status;
    },
  };
}
