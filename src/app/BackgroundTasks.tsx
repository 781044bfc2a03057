import { useReminders, useReminderTaps } from '@/features/reminders';
import { useEstimateBackfill, useScheduleRange } from '@/features/schedule';
import { DAY_MS, getDayStart, useToday } from '@/shared/lib/time';
import { useCaptureTasks } from '@/widgets/capture-tasks';

const ROUTE_PREFETCH_PERIOD_MS = 30 * DAY_MS;

/** Work that runs for as long as an account is open, whichever screen is shown. */
export function BackgroundTasks() {
  const todayStart = getDayStart(useToday());
  // Caches the routes between upcoming trips, so that their verdicts hold offline.
  useScheduleRange(todayStart, todayStart + ROUTE_PREFETCH_PERIOD_MS);
  // Yesterday is included for the trips of a day that was worked offline.
  useEstimateBackfill(todayStart - DAY_MS, todayStart + ROUTE_PREFETCH_PERIOD_MS);
  useReminders();
  useReminderTaps();
  useCaptureTasks();
  return null;
}
