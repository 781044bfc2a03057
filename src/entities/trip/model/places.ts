import { isSameText } from '@/shared/lib/text';

import type { Stop, TripFields } from './trip';

export function getOrigin(trip: TripFields): Stop | null {
  return trip.originText ? { text: trip.originText, lat: trip.originLat, lng: trip.originLng } : null;
}

export function getDestination(trip: TripFields): Stop | null {
  return trip.destText ? { text: trip.destText, lat: trip.destLat, lng: trip.destLng } : null;
}

/** The origin, the stops and the destination in driving order; empty unless both ends are known. */
export function listWaypoints(trip: TripFields): Stop[] {
  const origin = getOrigin(trip);
  const destination = getDestination(trip);
  return origin && destination ? [origin, ...trip.stops, destination] : [];
}

export function isSameTerminal(earlier: TripFields, later: TripFields): boolean {
  return (
    earlier.direction === 'to_airport' &&
    later.direction === 'from_airport' &&
    earlier.airport !== null &&
    earlier.airport === later.airport &&
    earlier.terminal !== null &&
    earlier.terminal === later.terminal
  );
}

/** Whether `earlier` ends at the address where `later` starts. Equal coordinates may be a district's centre. */
export function isSameAddress(earlier: TripFields, later: TripFields): boolean {
  if (!earlier.destText || !later.originText) return false;
  const isKnownOtherTerminal =
    earlier.direction === 'to_airport' &&
    later.direction === 'from_airport' &&
    earlier.terminal !== null &&
    later.terminal !== null &&
    earlier.terminal !== later.terminal;
  return !isKnownOtherTerminal && isSameText(earlier.destText, later.originText);
}
