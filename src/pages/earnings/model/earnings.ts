import type { Sources } from '@/entities/source';
import {
  getLedgerTime,
  isEarned,
  sumTrips,
  type Trip,
  type TripIndex,
  type TripTotals,
} from '@/entities/trip';
import type { SourceType } from '@/shared/api';
import { resolveMergedRecord } from '@/shared/lib/merge';
import { type DayKey, getDayRange, listDayKeys, toDayKey } from '@/shared/lib/time';

import type { DayRange } from './period';

export interface Share<Key> {
  /** Null for the trips without one. */
  key: Key | null;
  net: number;
  /** Completed trips; a cancellation adds only its fee to `net`. */
  tripCount: number;
}

export interface DayNet {
  day: DayKey;
  net: number;
}

export interface Earnings {
  /** Whether the period has neither a completed trip nor a cancellation fee. */
  isEmpty: boolean;
  totals: TripTotals;
  days: DayNet[];
  sharesBySourceId: Share<string>[];
  sharesBySourceType: Share<SourceType>[];
  tripsWithoutFare: Trip[];
}

function groupTrips<Key>(trips: readonly Trip[], getKey: (trip: Trip) => Key): Map<Key, Trip[]> {
  const groups = new Map<Key, Trip[]>();
  for (const trip of trips) {
    const key = getKey(trip);
    const group = groups.get(key);
    if (group) group.push(trip);
    else groups.set(key, [trip]);
  }
  return groups;
}

function listShares<Key>(trips: readonly Trip[], getKey: (trip: Trip) => Key | null): Share<Key>[] {
  return [...groupTrips(trips, getKey)]
    .map(([key, group]) => {
      const { net, completedCount } = sumTrips(group);
      return { key, net, tripCount: completedCount };
    })
    .sort((first, second) => second.net - first.net);
}

/** The completed trips and cancellation fees whose `getLedgerTime` is in the period. */
export function listEarnedTrips(index: TripIndex, { firstDay, lastDay }: DayRange): Trip[] {
  const { start, end } = getDayRange(firstDay, lastDay);
  const timedTrips: Trip[] = index.listBetween(start, end).filter((trip) => trip.pickupAt >= start);
  const untimedTrips = index
    .listUntimed()
    .filter((trip) => getLedgerTime(trip) >= start && getLedgerTime(trip) < end);
  return timedTrips.concat(untimedTrips).filter(isEarned);
}

export function summarizeEarnings(index: TripIndex, sources: Sources, period: DayRange): Earnings {
  const trips = listEarnedTrips(index, period);
  const tripsByDay = groupTrips(trips, (trip) => toDayKey(getLedgerTime(trip)));
  const getSource = (trip: Trip) => resolveMergedRecord(sources, trip.sourceId);
  return {
    isEmpty: trips.length === 0,
    totals: sumTrips(trips),
    days: listDayKeys(period.firstDay, period.lastDay).map((day) => ({
      day,
      net: sumTrips(tripsByDay.get(day) ?? []).net,
    })),
    sharesBySourceId: listShares(trips, (trip) => getSource(trip)?.id ?? null),
    sharesBySourceType: listShares(trips, (trip) => getSource(trip)?.type ?? trip.sourceType),
    tripsWithoutFare: trips.filter((trip) => trip.status === 'completed' && trip.fare === null),
  };
}
