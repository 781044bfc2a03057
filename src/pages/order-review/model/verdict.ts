import {
  getSpareMin,
  getWorstConnection,
  isEndGuessed,
  type ConflictKind,
  type Connection,
  type TimedTrip,
  type Trip,
} from '@/entities/trip';

type Verdict =
  | { kind: ConflictKind; connection: Connection; otherTrip: TimedTrip }
  /** No conflict was found, but a drive or the trip's own length is unknown. */
  | { kind: 'no_route' | 'no_end' }
  /** `spareMin` is null when no other trip is near. */
  | { kind: 'fits'; spareMin: number | null };

export function getVerdict(trip: Trip, connections: readonly Connection[]): Verdict {
  const worst = getWorstConnection(connections);
  if (worst?.kind) {
    return {
      kind: worst.kind,
      connection: worst,
      otherTrip: worst.earlier.id === trip.id ? worst.later : worst.earlier,
    };
  }
  if (isEndGuessed(trip)) return { kind: trip.direction === 'charter' ? 'no_end' : 'no_route' };
  if (connections.some(({ basis }) => basis === 'buffer')) return { kind: 'no_route' };
  return { kind: 'fits', spareMin: worst && getSpareMin(worst) };
}
