import type { Permission, PermissionStatus } from '@/shared/device';

export type PermissionName = 'camera' | 'gallery' | 'microphone' | 'notifications';

/** `undetermined` is granted at the prompt; `deniedOnRequest` is refused there. */
export type SimulatedPermissionState = PermissionStatus | 'deniedOnRequest';

export function createSimulatedPermission(
  getState: () => SimulatedPermissionState,
  setState: (status: PermissionStatus) => void,
): Permission {
  return {
    async getPermission() {
      const state = getState();
      return state === 'deniedOnRequest' ? 'undetermined' : state;
    },
    async requestPermission() {
      const state = getState();
      const status = state === 'denied' || state === 'deniedOnRequest' ? 'denied' : 'granted';
      setState(status);
      return status;
    },
  };
}

export function createBrowserPermission(name: PermissionName): Permission {
  const key = `stand-in:permission:${name}`;
  return createSimulatedPermission(
    () => (localStorage.getItem(key) ?? 'undetermined') as SimulatedPermissionState,
    (status) => localStorage.setItem(key, status),
  );
}
