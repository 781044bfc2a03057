import { MINUTE_MS } from '@/shared/lib/time';

import { getEndAt, isTripOver, type TimedTrip } from './interval';
import { getDestination, getOrigin, isSameAddress, isSameTerminal } from './places';
import type { Stop } from './trip';

export type ConflictKind = 'overlap' | 'unreachable' | 'tight';

export interface ConnectionRules {
  bufferMin: number;
  /** The known driving time, or null. */
  getRouteMin: (origin: Stop, destination: Stop) => number | null;
}

/** How the driver gets from one trip to a trip with a later pick-up. */
export interface Connection {
  earlier: TimedTrip;
  later: TimedTrip;
  /** Null when there is no conflict. */
  kind: ConflictKind | null;
  /** Negative for an overlap. */
  gapMin: number;
  neededMin: number;
  /** Where `neededMin` comes from; `buffer` means that no route estimate is available. */
  basis: 'route' | 'same_terminal' | 'same_address' | 'buffer';
}

const SEVERITY: Record<ConflictKind, number> = { tight: 1, unreachable: 2, overlap: 3 };

function classifyGap(gap: { gapMin: number; neededMin: number; bufferMin: number }): ConflictKind | null {
  if (gap.gapMin < 0) return 'overlap';
  if (gap.gapMin < gap.neededMin) return 'unreachable';
  if (gap.gapMin < gap.neededMin + gap.bufferMin) return 'tight';
  return null;
}

function getTravel(
  earlier: TimedTrip,
  later: TimedTrip,
  rules: ConnectionRules,
): Pick<Connection, 'neededMin' | 'basis'> {
  if (isSameTerminal(earlier, later)) return { neededMin: 0, basis: 'same_terminal' };
  if (isSameAddress(earlier, later)) return { neededMin: 0, basis: 'same_address' };
  const departure = getDestination(earlier);
  const arrival = getOrigin(later);
  const routeMin = departure && arrival ? rules.getRouteMin(departure, arrival) : null;
  return routeMin === null
    ? { neededMin: rules.bufferMin, basis: 'buffer' }
    : { neededMin: routeMin, basis: 'route' };
}

export function createConnection(earlier: TimedTrip, later: TimedTrip, rules: ConnectionRules): Connection {
  const gapMin = Math.floor((later.pickupAt - getEndAt(earlier)) / MINUTE_MS);
  const { neededMin, basis } = getTravel(earlier, later, rules);
  const kind = classifyGap({ gapMin, neededMin, bufferMin: rules.bufferMin });
  return { earlier, later, kind, gapMin, neededMin, basis };
}

export function getSpareMin(connection: Connection): number {
  return connection.gapMin - connection.neededMin;
}

/** The minutes in which both trips run. Less than `-gapMin` when `later` ends first. */
export function getOverlapMin({ earlier, later }: Connection): number {
  const sharedEndAt = Math.min(getEndAt(earlier), getEndAt(later));
  return Math.max(Math.ceil((sharedEndAt - later.pickupAt) / MINUTE_MS), 0);
}

export function getSeverity(kind: ConflictKind | null): number {
  return kind === null ? 0 : SEVERITY[kind];
}

/** A conflict between two trips that are both over no longer matters. */
export function isActiveConflict(connection: Connection, now: number): boolean {
  return (
    connection.kind !== null && !(isTripOver(connection.earlier, now) && isTripOver(connection.later, now))
  );
}

/** The most severe connection; among equals, the one with the least time to spare. */
export function getWorstConnection(connections: readonly Connection[]): Connection | null {
  const compareConnections = (first: Connection, second: Connection) =>
    getSeverity(second.kind) - getSeverity(first.kind) || getSpareMin(first) - getSpareMin(second);
  return [...connections].sort(compareConnections)[0] ?? null;
}

/** The conflicts in `current` that are absent from `previous` or of a worse kind than there. */
export function listWorsenedConflicts(
  previous: readonly Connection[],
  current: readonly Connection[],
): Connection[] {
  const getPairKey = ({ earlier, later }: Connection) => [earlier.id, later.id].sort().join();
  const previousKinds = new Map(previous.map((connection) => [getPairKey(connection), connection.kind]));
  return current.filter(
    (connection) =>
      getSeverity(connection.kind) > getSeverity(previousKinds.get(getPairKey(connection)) ?? null),
  );
}
