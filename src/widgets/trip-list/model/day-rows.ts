import {
  getEndAt,
  getWorstConnection,
  type ConflictKind,
  type Connection,
  type ScheduleRange,
  type Trip,
} from '@/entities/trip';
import { MINUTE_MS, type TimeRange } from '@/shared/lib/time';

export type DayRow =
  | { type: 'trip'; key: string; trip: Trip; conflict: ConflictKind | undefined }
  | { type: 'connection'; key: string; connection: Connection; otherDay: 'previous' | 'next' | null };

/** A gap to another day is worth a line when it is a conflict or too short for a night's rest. */
const REST_MIN = 6 * 60;

function isNotable(connection: Connection | null): connection is Connection {
  return connection !== null && (connection.kind !== null || connection.gapMin < REST_MIN);
}

/** The day's trips in order, each preceded by its worst incoming connection, then the trips without a time. */
export function buildDayRows(day: TimeRange, range: ScheduleRange, untimedTrips: readonly Trip[]): DayRow[] {
  const rows: DayRow[] = [];
  for (const trip of range.trips) {
    const incoming = getWorstConnection(range.connections.filter(({ later }) => later === trip));
    const isFromPreviousDay = incoming !== null && getEndAt(incoming.earlier) <= day.start;
    if (incoming && trip.pickupAt >= day.start && (!isFromPreviousDay || isNotable(incoming))) {
      const otherDay = isFromPreviousDay ? 'previous' : null;
      rows.push({ type: 'connection', key: `before-${trip.id}`, connection: incoming, otherDay });
    }
    rows.push({ type: 'trip', key: trip.id, trip, conflict: range.conflictByTripId.get(trip.id) });
  }

  const outgoing = getWorstConnection(
    range.connections.filter(
      ({ earlier, later }) => later.pickupAt >= day.end && getEndAt(earlier) < day.end + REST_MIN * MINUTE_MS,
    ),
  );
  if (isNotable(outgoing))
    rows.push({ type: 'connection', key: 'next-day', connection: outgoing, otherDay: 'next' });

  for (const trip of untimedTrips) rows.push({ type: 'trip', key: trip.id, trip, conflict: undefined });
  return rows;
}
