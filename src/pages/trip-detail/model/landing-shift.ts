import { addDaysToKey, combineDayAndTime, HOUR_MS, MINUTE_MS, toDayKey } from '@/shared/lib/time';

/** Flights land much later than planned far more often than much earlier. */
const MAX_EARLY_MS = 4 * HOUR_MS;

/** The minutes from `flightAt` to a new landing at `minuteOfDay`, which may be across midnight. */
export function getLandingShiftMin(flightAt: number, minuteOfDay: number): number {
  const earliestAt = flightAt - MAX_EARLY_MS;
  const earliestDay = toDayKey(earliestAt);
  const sameDayAt = combineDayAndTime(earliestDay, minuteOfDay);
  const landingAt =
    sameDayAt >= earliestAt ? sameDayAt : combineDayAndTime(addDaysToKey(earliestDay, 1), minuteOfDay);
  return Math.ceil((landingAt - flightAt) / MINUTE_MS);
}
