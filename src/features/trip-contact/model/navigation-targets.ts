import type { TripFields } from '@/entities/trip';
import { containsChinese } from '@/shared/lib/text';

interface NavigationTarget {
  kind: 'origin' | 'stop' | 'destination';
  address: string;
}

const TERMINAL_MENTION = /terminal|\bT\d|航[廈厦站]/i;

/** Without its terminal, a map app leads to an arbitrary part of the airport. */
function appendTerminal(address: string, terminal: string | null): string {
  if (!terminal || TERMINAL_MENTION.test(address.normalize('NFKC'))) return address;
  const terminalName = terminal.replace(/^T(?=\d)/i, '');
  const isChineseName = containsChinese(address) && /^\d+$/.test(terminalName);
  return isChineseName ? `${address} 第${terminalName}航廈` : `${address} Terminal ${terminalName}`;
}

function listTargets(kind: NavigationTarget['kind'], address: string | null, terminal: string | null) {
  return address ? [{ kind, address: appendTerminal(address, terminal) }] : [];
}

/** The origin before the trip, the stops and destination during it, and every place afterwards. */
export function listNavigationTargets(trip: TripFields): NavigationTarget[] {
  const { direction, terminal } = trip;
  const origin = listTargets('origin', trip.originText, direction === 'from_airport' ? terminal : null);
  if (trip.status === 'pending' || trip.status === 'confirmed') return origin;
  const remaining = [
    ...trip.stops.flatMap(({ text }) => listTargets('stop', text, null)),
    ...listTargets('destination', trip.destText, direction === 'to_airport' ? terminal : null),
  ];
  return trip.status === 'in_progress' ? remaining : [...origin, ...remaining];
}
