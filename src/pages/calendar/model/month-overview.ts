import {
  getEndAt,
  isActiveConflict,
  isTimed,
  isTripOver,
  type ConflictKind,
  type ScheduleRange,
  type TimedTrip,
  type Trip,
} from '@/entities/trip';
import { HOUR_MS, listDayKeys, toDayKey, type DayKey } from '@/shared/lib/time';

import { isCounted, type StatusFilter } from './status-filter';

/** From the most to the least urgent. A clash is an overlap or an unreachable pick-up. */
const MARK_KINDS = ['clash', 'tight', 'upcoming', 'untimed', 'over'] as const;
/** A shorter trip that crosses midnight is a dot on its pick-up day. */
const MIN_BAND_DURATION_MS = 12 * HOUR_MS;

export type MarkKind = (typeof MARK_KINDS)[number];

export interface Band {
  tripId: string;
  kind: MarkKind;
  isFirstDay: boolean;
  isLastDay: boolean;
}

export interface DayMarks {
  /** In pick-up order, trips without a time last. */
  dots: MarkKind[];
  bands: Band[];
}

export interface MonthOverview {
  marksByDay: ReadonlyMap<DayKey, DayMarks>;
  tripCount: number;
  /** These two count pairs of trips. */
  clashCount: number;
  tightCount: number;
}

interface MonthInput {
  firstDay: DayKey;
  lastDay: DayKey;
  range: ScheduleRange;
  untimedTrips: readonly Trip[];
  filter: StatusFilter;
  now: number;
}

function getMarkKind(trip: Trip, conflict: ConflictKind | undefined, now: number): MarkKind {
  if (conflict) return conflict === 'tight' ? 'tight' : 'clash';
  if (trip.status === 'cancelled') return 'over';
  if (!isTimed(trip)) return 'untimed';
  return isTripOver(trip, now) ? 'over' : 'upcoming';
}

function getLastMarkedDay(trip: TimedTrip, pickupDay: DayKey): DayKey {
  const endAt = getEndAt(trip);
  return endAt - trip.pickupAt > MIN_BAND_DURATION_MS ? toDayKey(endAt - 1) : pickupDay;
}

/** Verdicts come from `range`, which holds every trip, so `filter` cannot change them. */
export function buildMonthOverview(input: MonthInput): MonthOverview {
  const { firstDay, lastDay, range, untimedTrips, filter, now } = input;
  const marksByDay = new Map<DayKey, DayMarks>();
  const markedIds = new Set<string>();

  function getMarks(day: DayKey): DayMarks {
    const marks = marksByDay.get(day) ?? { dots: [], bands: [] };
    marksByDay.set(day, marks);
    return marks;
  }

  function markTrip(trip: Trip, startDay: DayKey, endDay: DayKey): void {
    if (!isCounted(trip, filter) || endDay < firstDay || startDay > lastDay) return;
    markedIds.add(trip.id);
    const kind = getMarkKind(trip, range.conflictByTripId.get(trip.id), now);
    if (startDay === endDay) {
      getMarks(startDay).dots.push(kind);
      return;
    }
    const days = listDayKeys(startDay < firstDay ? firstDay : startDay, endDay > lastDay ? lastDay : endDay);
    for (const day of days) {
      getMarks(day).bands.push({
        tripId: trip.id,
        kind,
        isFirstDay: day === startDay,
        isLastDay: day === endDay,
      });
    }
  }

  for (const trip of range.trips) {
    const pickupDay = toDayKey(trip.pickupAt);
    markTrip(trip, pickupDay, getLastMarkedDay(trip, pickupDay));
  }
  for (const trip of untimedTrips) {
    if (trip.pickupDate !== null) markTrip(trip, trip.pickupDate, trip.pickupDate);
  }

  const conflicts = range.connections.filter(
    (connection) =>
      isActiveConflict(connection, now) &&
      (markedIds.has(connection.earlier.id) || markedIds.has(connection.later.id)),
  );
  const tightCount = conflicts.filter(({ kind }) => kind === 'tight').length;
  return { marksByDay, tripCount: markedIds.size, clashCount: conflicts.length - tightCount, tightCount };
}

/** Keeps at most `limit` dots. When some must be hidden, the most urgent ones stay. */
export function limitDots(dots: readonly MarkKind[], limit: number): readonly MarkKind[] {
  if (dots.length <= limit) return dots;
  return [...dots]
    .sort((first, second) => MARK_KINDS.indexOf(first) - MARK_KINDS.indexOf(second))
    .slice(0, limit);
}
