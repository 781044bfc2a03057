import type { TimedTrip, TripIndex } from '@/entities/trip';
import type { ScheduledNotification } from '@/shared/device';
import { getFormatters, i18n, type Language } from '@/shared/i18n';
import { joinParts } from '@/shared/lib/text';
import { MINUTE_MS } from '@/shared/lib/time';

/** iOS keeps only 64 pending notifications. */
const MAX_SCHEDULED_COUNT = 60;

interface ReminderOptions {
  reminderMin: number;
  language: Language;
  now: number;
}

function createReminder(trip: TimedTrip, { reminderMin, language }: ReminderOptions): ScheduledNotification {
  const t = i18n.getFixedT(language, 'reminders');
  const { formatTime, formatDuration } = getFormatters(language);
  return {
    id: trip.id,
    tripId: trip.id,
    fireAtMs: trip.pickupAt - reminderMin * MINUTE_MS,
    title: t('title', { time: formatTime(trip.pickupAt), duration: formatDuration(reminderMin) }),
    body: joinParts([[trip.originText, trip.destText].filter(Boolean).join(' → '), trip.flightNo]),
  };
}

/** The reminders of the upcoming confirmed trips: those that are already due, then the nearest future ones. */
export function planReminders(index: TripIndex, options: ReminderOptions): ScheduledNotification[] {
  const trips = index
    .listBetween(options.now, Infinity)
    .filter((trip) => trip.status === 'confirmed' && trip.pickupAt > options.now);
  const dueCount = trips.filter(
    (trip) => trip.pickupAt - options.reminderMin * MINUTE_MS <= options.now,
  ).length;
  return trips.slice(0, dueCount + MAX_SCHEDULED_COUNT).map((trip) => createReminder(trip, options));
}
