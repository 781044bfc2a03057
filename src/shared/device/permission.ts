export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permission {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<PermissionStatus>;
}
