import {
  CONFLICT_WINDOW_MS,
  createConnection,
  getEndAt,
  isScheduled,
  listTripConnections,
  shiftTimes,
  suggestPickupAt,
  type Schedule,
  type TimedTrip,
} from '@/entities/trip';
import { getDayRange, MINUTE_MS, toDayKey } from '@/shared/lib/time';

export type PickupAdvice =
  /** Both limits are inclusive. A null limit means that nothing restricts that side on the day. */
  | { kind: 'range'; firstAt: number | null; lastAt: number | null }
  | { kind: 'nearest'; pickupAt: number }
  | { kind: 'none' };

function ceilToMinute(instant: number): number {
  return Math.ceil(instant / MINUTE_MS) * MINUTE_MS;
}

export function moveTrip(trip: TimedTrip, pickupAt: number): TimedTrip {
  return { ...trip, ...shiftTimes(trip, (pickupAt - trip.pickupAt) / MINUTE_MS), pickupAt };
}

/** The shortest gap between two trips that is not a conflict. */
function getClearanceMs(schedule: Schedule, earlier: TimedTrip, later: TimedTrip): number {
  const { neededMin } = createConnection(earlier, later, schedule);
  return Math.min((neededMin + schedule.bufferMin) * MINUTE_MS, CONFLICT_WINDOW_MS + 1);
}

/** The minutes between `startAt` and `endAt` at which the verdict of `trip` can change, ascending. */
function listBoundaries(schedule: Schedule, trip: TimedTrip, startAt: number, endAt: number): number[] {
  const durationMs = getEndAt(trip) - trip.pickupAt;
  const boundaries = schedule.index
    .listBetween(startAt - CONFLICT_WINDOW_MS - 1, endAt + durationMs + CONFLICT_WINDOW_MS)
    .filter(isScheduled)
    .flatMap((other) => [
      other.pickupAt - getClearanceMs(schedule, trip, other) - durationMs + 1,
      getEndAt(other) + getClearanceMs(schedule, other, trip),
    ])
    .map(ceilToMinute)
    .filter((instant) => instant > startAt && instant < endAt);
  return [...new Set(boundaries)].sort((first, second) => first - second);
}

/** The pick-up after which a departure is late for check-in; the order's own time if that is later still. */
export function getLatestPickupAt(trip: TimedTrip, checkInLeadMin: number): number {
  if (trip.direction !== 'to_airport' || trip.flightAt === null) return Infinity;
  const driveMin = (getEndAt(trip) - trip.pickupAt) / MINUTE_MS;
  return Math.max(suggestPickupAt(trip.flightAt, checkInLeadMin, driveMin), trip.pickupAt);
}

/**
 * Returns the unbroken range of conflict-free pick-up times around that of `trip`, or else the nearest
 * conflict-free time. It searches the rest of the pick-up day up to `latestAt`, to the minute, with the
 * duration unchanged.
 */
export function findPickupAdvice(schedule: Schedule, trip: TimedTrip, latestAt = Infinity): PickupAdvice {
  const day = getDayRange(toDayKey(trip.pickupAt));
  const startAt = Math.max(day.start, ceilToMinute(Math.min(schedule.now, trip.pickupAt)));
  const endAt = Math.min(day.end, latestAt + MINUTE_MS);
  const boundaries = listBoundaries(schedule, trip, startAt, endAt);
  const earlierBoundaries = boundaries.filter((instant) => instant <= trip.pickupAt).reverse();
  const laterBoundaries = boundaries.filter((instant) => instant > trip.pickupAt);
  const isFitting = (pickupAt: number) =>
    listTripConnections(schedule, moveTrip(trip, pickupAt)).every(({ kind }) => kind === null);

  const isFittingNow = isFitting(trip.pickupAt);
  const earlierChangeAt = earlierBoundaries.find(
    (instant) => isFitting(instant - MINUTE_MS) !== isFittingNow,
  );
  const laterChangeAt = laterBoundaries.find((instant) => isFitting(instant) !== isFittingNow);
  if (isFittingNow) {
    const rangeEndAt = laterChangeAt ?? endAt;
    const lastAt = rangeEndAt === day.end ? null : rangeEndAt - MINUTE_MS;
    return { kind: 'range', firstAt: earlierChangeAt ?? null, lastAt };
  }

  const getDistance = (instant: number) => Math.abs(instant - trip.pickupAt);
  const [pickupAt] = [laterChangeAt, earlierChangeAt === undefined ? undefined : earlierChangeAt - MINUTE_MS]
    .filter((instant) => instant !== undefined)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return pickupAt === undefined ? { kind: 'none' } : { kind: 'nearest', pickupAt };
}
