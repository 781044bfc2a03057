import { getEndAt, isScheduled, type TimedTrip } from '@/entities/trip';
import { MINUTE_MS, type TimeRange } from '@/shared/lib/time';

/** A shorter trip is drawn this long, so that it can be read and pressed. */
export const MIN_BLOCK_MS = 40 * MINUTE_MS;

export interface TripBlock extends TimeRange {
  trip: TimedTrip;
  column: number;
  columnCount: number;
}

function createBlock(trip: TimedTrip, day: TimeRange): TripBlock {
  const start = Math.max(trip.pickupAt, day.start);
  const end = Math.max(Math.min(getEndAt(trip), day.end), start + MIN_BLOCK_MS);
  return { trip, start, end, column: 0, columnCount: 1 };
}

/** Clips `sortedTrips` to `day` and puts those that intersect in separate columns. Omits cancelled trips. */
export function layOutTrips(sortedTrips: readonly TimedTrip[], day: TimeRange): TripBlock[] {
  const blocks = sortedTrips.filter(isScheduled).map((trip) => createBlock(trip, day));
  let cluster: TripBlock[] = [];
  let columnEnds: number[] = [];

  for (const block of blocks) {
    if (columnEnds.every((end) => end <= block.start)) {
      cluster = [];
      columnEnds = [];
    }
    const freeColumn = columnEnds.findIndex((end) => end <= block.start);
    block.column = freeColumn === -1 ? columnEnds.length : freeColumn;
    columnEnds[block.column] = block.end;
    cluster.push(block);
    for (const member of cluster) member.columnCount = columnEnds.length;
  }
  return blocks;
}
