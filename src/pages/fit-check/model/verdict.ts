import {
  type ConflictKind,
  type Connection,
  getWorstConnection,
  isEndGuessed,
  type Trip,
} from '@/entities/trip';

export interface Verdict {
  kind: ConflictKind | 'fits' | 'unverified';
  /** What the check could not take into account. */
  caveat: 'noRoute' | 'noEnd' | null;
}

function findCaveat(trip: Trip, connections: readonly Connection[]): Verdict['caveat'] {
  const hasUnknownDrive = connections.some(({ kind, basis }) => kind !== 'overlap' && basis === 'buffer');
  if (trip.estKm === null || hasUnknownDrive) return 'noRoute';
  const isOpenCharter = trip.direction === 'charter' && trip.dropoffAt === null;
  return isOpenCharter || isEndGuessed(trip) ? 'noEnd' : null;
}

/** `fits` needs the trip's end and a route estimate for it and for the drives before and after it. */
export function getVerdict(trip: Trip, connections: readonly Connection[]): Verdict {
  const caveat = findCaveat(trip, connections);
  return { kind: getWorstConnection(connections)?.kind ?? (caveat ? 'unverified' : 'fits'), caveat };
}
