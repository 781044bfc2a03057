import { type Source, type Sources } from '@/entities/source';
import { getLedgerTime, getNetAmount, getSourceBalance, isEarned, type Trip } from '@/entities/trip';
import { getFoldedName } from '@/features/customer-records';
import type { SourceType } from '@/shared/api';
import { listDistinctRecords, resolveMergedRecord } from '@/shared/lib/merge';
import {
  addMonthsToKey,
  getDayRange,
  getMonthEnd,
  getMonthStart,
  type DayKey,
  type TimeRange,
} from '@/shared/lib/time';

import { addToTripCounts, type TripCounts } from './trip-counts';

export const SOURCE_SORTS = ['net', 'balance', 'tripCount', 'name'] as const;
export const PERIODS = ['allTime', 'thisMonth', 'lastMonth', 'thisYear'] as const;

export type SourceSort = (typeof SOURCE_SORTS)[number];
export type Period = (typeof PERIODS)[number];

interface SourceGroup {
  key: string;
  /** Null for the trips of `type` that are linked to no source record. */
  source: Source | null;
  type: SourceType | null;
  trips: Trip[];
}

export interface SourceRow extends SourceGroup, TripCounts {
  net: number;
  /** Covers all time, whatever the period. */
  balance: number;
}

/** Every source has a group, and every trip is in exactly one group. */
export function groupTripsBySource(sources: Sources, trips: Iterable<Trip>): SourceGroup[] {
  const groups = new Map<string, SourceGroup>(
    listDistinctRecords(sources).map((source) => [
      source.id,
      { key: source.id, source, type: source.type, trips: [] },
    ]),
  );
  const resolvedIds = new Map<string | null, string | undefined>(
    [...sources.keys()].map((id) => [id, resolveMergedRecord(sources, id)?.id]),
  );
  for (const trip of trips) {
    const key = resolvedIds.get(trip.sourceId) ?? `type:${trip.sourceType}`;
    const group = groups.get(key);
    if (group) group.trips.push(trip);
    else groups.set(key, { key, source: null, type: trip.sourceType, trips: [trip] });
  }
  return [...groups.values()];
}

/** Null for all time. */
export function getPeriodRange(period: Period, today: DayKey): TimeRange | null {
  if (period === 'allTime') return null;
  if (period === 'thisYear') return getDayRange(`${today.slice(0, 4)}-01-01`, `${today.slice(0, 4)}-12-31`);
  const month = addMonthsToKey(getMonthStart(today), period === 'lastMonth' ? -1 : 0);
  return getDayRange(month, getMonthEnd(month));
}

function buildSourceRow(group: SourceGroup, range: TimeRange | null): SourceRow {
  const totals = { tripCount: 0, openTripCount: 0, net: 0, balance: 0 };
  for (const trip of group.trips) {
    const isInPeriod =
      range === null || (getLedgerTime(trip) >= range.start && getLedgerTime(trip) < range.end);
    if (isInPeriod) addToTripCounts(totals, trip);
    if (!isEarned(trip)) continue;
    if (isInPeriod) totals.net += getNetAmount(trip);
    totals.balance += getSourceBalance(trip);
  }
  return { ...group, ...totals };
}

export function buildSourceRows(groups: readonly SourceGroup[], range: TimeRange | null): SourceRow[] {
  return groups.map((group) => buildSourceRow(group, range));
}

/** Balances sort by size in either direction. Trips without a source record come last. */
export function sortSourceRows(rows: readonly SourceRow[], sort: SourceSort): SourceRow[] {
  const getName = ({ source }: SourceRow) => (source ? getFoldedName(source) : '');
  const getValue = (row: SourceRow) => {
    if (sort === 'name') return 0;
    return sort === 'balance' ? Math.abs(row.balance) : row[sort];
  };
  return [...rows].sort(
    (first, second) =>
      Number(first.source === null) - Number(second.source === null) ||
      getValue(second) - getValue(first) ||
      getName(first).localeCompare(getName(second)),
  );
}
