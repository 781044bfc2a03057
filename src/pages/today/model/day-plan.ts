import {
  getEndAt,
  isDraft,
  isScheduled,
  type Approach,
  type TimedTrip,
  type TripIndex,
} from '@/entities/trip';
import {
  addDaysToKey,
  combineDayAndTime,
  DAY_MS,
  getDayRange,
  HOUR_MS,
  MINUTE_MS,
  toDayKey,
  type DayKey,
} from '@/shared/lib/time';

const MINIMUM_REST_MS = 6 * HOUR_MS;
/** A pick-up before 03:00 belongs to the night before. */
const MORNING_START_MINUTE = 3 * 60;
const EARLY_END_MINUTE = 9 * 60;
const OVERDUE_PERIOD_MS = 30 * DAY_MS;

/** The trip in progress, or else the next one of today or of the coming hours. */
export function findFeaturedTrip(index: TripIndex, now: number): TimedTrip | undefined {
  const horizon = Math.max(getDayRange(toDayKey(now)).end, now + MINIMUM_REST_MS);
  const trips = index.listBetween(now - OVERDUE_PERIOD_MS, now + DAY_MS + MINIMUM_REST_MS);
  return (
    trips.filter((trip) => trip.status === 'in_progress').at(-1) ??
    trips.find(
      (trip) =>
        (trip.status === 'confirmed' || trip.status === 'pending') &&
        getEndAt(trip) > now &&
        trip.pickupAt < horizon,
    )
  );
}

/** The trips that should have ended and are still open, the latest first. Drafts have their own list. */
export function listOverdueTrips(
  index: TripIndex,
  now: number,
  featuredTrip: TimedTrip | undefined,
): TimedTrip[] {
  return index
    .listBetween(now - OVERDUE_PERIOD_MS, now)
    .filter((trip) => trip.status !== 'completed' && trip.status !== 'cancelled' && !isDraft(trip))
    .filter((trip) => trip !== featuredTrip && getEndAt(trip) <= now)
    .reverse();
}

/** The trips that start before 09:00, or else the first one if `includeFirst` is set. */
export function listEarlyTrips(trips: readonly TimedTrip[], day: DayKey, includeFirst: boolean): TimedTrip[] {
  const dayTrips = trips.filter((trip) => isScheduled(trip) && toDayKey(trip.pickupAt) === day);
  const earlyTrips = dayTrips.filter((trip) => trip.pickupAt < combineDayAndTime(day, EARLY_END_MINUTE));
  return earlyTrips.length === 0 && includeFirst ? dayTrips.slice(0, 1) : earlyTrips;
}

/** The coming night's break between trips, if it is shorter than six hours. */
export function findShortRest(index: TripIndex, now: number): { startAt: number; endAt: number } | null {
  const thisMorningAt = combineDayAndTime(toDayKey(now), MORNING_START_MINUTE);
  const morningAt =
    now < thisMorningAt
      ? thisMorningAt
      : combineDayAndTime(addDaysToKey(toDayKey(now), 1), MORNING_START_MINUTE);
  const trips = index.listBetween(morningAt - DAY_MS / 2, morningAt + DAY_MS / 2).filter(isScheduled);
  const nightEnds = trips.filter((trip) => trip.pickupAt < morningAt).map(getEndAt);
  const firstMorningTrip = trips.find((trip) => trip.pickupAt >= morningAt);
  if (!firstMorningTrip || nightEnds.length === 0) return null;

  const rest = { startAt: Math.max(...nightEnds), endAt: firstMorningTrip.pickupAt };
  // A negative rest is an overlap, which has its own badge.
  return rest.endAt >= rest.startAt && rest.endAt - rest.startAt < MINIMUM_REST_MS ? rest : null;
}

/** Includes the buffer, as far as the previous trip leaves time for it. */
export function getLeaveByAt(
  trip: TimedTrip,
  approach: Approach,
  driveMin: number,
  bufferMin: number,
): number {
  const latestAt = trip.pickupAt - driveMin * MINUTE_MS;
  return Math.min(latestAt, Math.max(latestAt - bufferMin * MINUTE_MS, approach.freeAt ?? -Infinity));
}
