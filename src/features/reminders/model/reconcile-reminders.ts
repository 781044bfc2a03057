import type { Notifications, ScheduledNotification } from '@/shared/device';

function isSameReminder(first: ScheduledNotification, second: ScheduledNotification | undefined): boolean {
  return first.fireAtMs === second?.fireAtMs && first.title === second.title && first.body === second.body;
}

/** Makes the system's pending notifications equal to `planned`, and leaves the unchanged ones alone. */
export async function reconcileReminders(
  notifications: Notifications,
  planned: readonly ScheduledNotification[],
  now: number,
  signal?: AbortSignal,
): Promise<void> {
  const plannedById = new Map(planned.map((reminder) => [reminder.id, reminder]));
  const scheduledById = new Map(
    (await notifications.listScheduled()).map((reminder) => [reminder.id, reminder]),
  );

  for (const [id, scheduled] of scheduledById) {
    if (!isSameReminder(scheduled, plannedById.get(id))) await notifications.cancel(id);
  }
  // A due reminder stays while Android delays it, but is never scheduled again: it would fire twice.
  for (const reminder of planned) {
    if (signal?.aborted) return;
    if (reminder.fireAtMs > now && !isSameReminder(reminder, scheduledById.get(reminder.id))) {
      await notifications.schedule(reminder);
    }
  }
}
