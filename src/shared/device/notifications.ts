import type { Permission } from './permission';
import type { Unsubscribe } from './system';

export interface ScheduledNotification {
  id: string;
  /** Epoch milliseconds. */
  fireAtMs: number;
  title: string;
  body: string;
  tripId: string;
}

export interface Notifications extends Permission {
  /** Creates or renames the Android channel. Call it before `requestPermission` and `schedule`. */
  configureChannel(name: string): Promise<void>;
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Replaces the notification with the same id. A past `fireAtMs` is delivered at once. */
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels the scheduled notifications and dismisses the delivered ones. */
  clearAll(): Promise<void>;
  /** Delivers each tap once, including the one that launched the app. */
  subscribeToTaps(listener: (tripId: string) => void): Unsubscribe;
}
