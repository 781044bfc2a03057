import {
  compareByPickup,
  getEndAt,
  getWorstConnection,
  isScheduled,
  isTripOver,
  type Connection,
  type ScheduleRange,
  type TimedTrip,
} from '@/entities/trip';
import { HOUR_MS, MINUTE_MS, type TimeRange } from '@/shared/lib/time';

import { MIN_BLOCK_MS } from './timeline-blocks';

const MIN_FREE_WINDOW_MS = HOUR_MS;
const SUGGESTION_STEP_MS = 5 * MINUTE_MS;

export interface Drive extends TimeRange {
  connection: Connection;
}

interface GapInput {
  day: TimeRange;
  range: ScheduleRange;
  bufferMin: number;
  now: number;
}

/** The day's trips and their neighbours on other days, which decide the gaps around midnight. */
function listTripsWithNeighbours({ trips, connections }: ScheduleRange): TimedTrip[] {
  const neighbours = connections.flatMap(({ earlier, later }) => [earlier, later]);
  return [...new Set([...trips, ...neighbours])].filter(isScheduled).sort(compareByPickup);
}

function findIncoming({ connections }: ScheduleRange, trip: TimedTrip): Connection | null {
  return getWorstConnection(connections.filter(({ later }) => later === trip));
}

/** The empty drive to each pick-up, as late as it can be. With a conflict it fills the whole gap. */
export function listDrives({ day, range, bufferMin, now }: GapInput): Drive[] {
  const drives: Drive[] = [];
  let occupiedUntil = day.start;
  for (const trip of listTripsWithNeighbours(range)) {
    const connection = findIncoming(range, trip);
    // Routes are not fetched for trips that are over.
    if (connection && !(connection.basis === 'buffer' && isTripOver(trip, now))) {
      const { kind, neededMin } = connection;
      const leadMin = kind !== null || neededMin === 0 ? neededMin + bufferMin : neededMin;
      const start = Math.max(trip.pickupAt - leadMin * MINUTE_MS, occupiedUntil);
      const end = Math.min(trip.pickupAt, day.end);
      if (start < end) drives.push({ start, end, connection });
    }
    occupiedUntil = Math.max(occupiedUntil, getEndAt(trip), trip.pickupAt + MIN_BLOCK_MS);
  }
  return drives;
}

/** The remaining periods of an hour or more that no trip, drive to a pick-up or buffer needs. */
export function listFreeWindows({ day, range, bufferMin, now }: GapInput): TimeRange[] {
  const windows: TimeRange[] = [];
  let start = Math.max(day.start, now);
  for (const trip of listTripsWithNeighbours(range)) {
    const leadMin = (findIncoming(range, trip)?.neededMin ?? 0) + bufferMin;
    windows.push({ start, end: Math.min(trip.pickupAt - leadMin * MINUTE_MS, day.end) });
    start = Math.max(start, getEndAt(trip));
  }
  windows.push({ start, end: day.end });
  return windows.filter((window) => window.end - window.start >= MIN_FREE_WINDOW_MS);
}

/** The first round time that leaves the buffer after the start of `window`. */
export function suggestPickupAt(window: TimeRange, bufferMin: number): number {
  return Math.ceil((window.start + bufferMin * MINUTE_MS) / SUGGESTION_STEP_MS) * SUGGESTION_STEP_MS;
}
