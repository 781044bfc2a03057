import type { Notifications, Permission, ScheduledNotification } from '@/shared/device';

import { createBufferedEmitter } from './emitter';

export interface NotificationControls {
  getScheduledNotifications(): ScheduledNotification[];
  /** Those that are due by `Date.now()`, so that a test's clock controls delivery. */
  getDeliveredNotifications(): ScheduledNotification[];
  tapNotification(tripId: string): void;
}

export function createSimulatedNotifications(permission: Permission) {
  const scheduledById = new Map<string, ScheduledNotification>();
  const delivered: ScheduledNotification[] = [];
  const taps = createBufferedEmitter<string>();

  function deliverDueNotifications(): void {
    for (const notification of scheduledById.values()) {
      if (notification.fireAtMs > Date.now()) continue;
      scheduledById.delete(notification.id);
      delivered.push(notification);
    }
  }

  const controls: NotificationControls = {
    getScheduledNotifications() {
      deliverDueNotifications();
      return [...scheduledById.values()];
    },
    getDeliveredNotifications() {
      deliverDueNotifications();
      return [...delivered];
    },
    tapNotification: taps.emit,
  };

  const notifications: Notifications = {
    ...permission,
    async configureChannel() {},
    listScheduled: async () => controls.getScheduledNotifications(),
    async schedule(notification) {
      deliverDueNotifications();
      scheduledById.set(notification.id, notification);
    },
    async cancel(id) {
      deliverDueNotifications();
      scheduledById.delete(id);
    },
    async clearAll() {
      scheduledById.clear();
      delivered.length = 0;
    },
    subscribeToTaps: taps.subscribe,
  };

  return { notifications, controls };
}
