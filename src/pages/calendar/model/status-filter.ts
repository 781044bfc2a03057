import type { Trip, TripStatus } from '@/entities/trip';
import type { DayRow } from '@/widgets/trip-list';

export type StatusFilter = TripStatus | 'all';

/** Cancelled trips are marked and counted only under their own filter. */
export function isCounted(trip: Trip, filter: StatusFilter): boolean {
  return filter === 'all' ? trip.status !== 'cancelled' : trip.status === filter;
}

/** Keeps the matching trips with their verdicts, and the connections between two matching trips. */
export function filterDayRows(rows: readonly DayRow[], filter: StatusFilter): readonly DayRow[] {
  if (filter === 'all') return rows;
  return rows.filter((row) =>
    row.type === 'trip'
      ? row.trip.status === filter
      : row.connection.earlier.status === filter && row.connection.later.status === filter,
  );
}
