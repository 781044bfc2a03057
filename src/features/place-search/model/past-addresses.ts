import { getDestination, getOrigin, type Stop, type Trip } from '@/entities/trip';
import { createShortNamePattern, foldText } from '@/shared/lib/text';

import type { AddressOption } from './address-option';

interface PastAddress {
  foldedText: string;
  useCount: number;
  /** The most recently edited trip that has this address. */
  trip: Trip;
  text: string;
}

/** Distinct addresses, the most used first. */
export type PastAddresses = readonly PastAddress[];

export function listPastAddresses(trips: Iterable<Trip>): PastAddresses {
  const addressesByText = new Map<string, PastAddress>();
  const addressesByFoldedText = new Map<string, PastAddress>();

  function addAddress(text: string | null, trip: Trip): void {
    if (!text) return;
    let address = addressesByText.get(text);
    if (!address) {
      const foldedText = foldText(text);
      address = addressesByFoldedText.get(foldedText) ?? { foldedText, useCount: 0, trip, text };
      addressesByText.set(text, address);
      addressesByFoldedText.set(foldedText, address);
    }
    address.useCount++;
    if (trip.updatedAt > address.trip.updatedAt) {
      address.trip = trip;
      address.text = text;
    }
  }

  for (const trip of trips) {
    addAddress(trip.originText, trip);
    addAddress(trip.destText, trip);
    for (const stop of trip.stops) addAddress(stop.text, trip);
  }
  return [...addressesByFoldedText.values()].sort(
    (first, second) => second.useCount - first.useCount || second.trip.updatedAt - first.trip.updatedAt,
  );
}

function toAddressOption({ trip, text }: PastAddress, kind: AddressOption['kind']): AddressOption {
  const waypoints = [getOrigin(trip), getDestination(trip), ...trip.stops];
  const address = waypoints.find((waypoint) => waypoint?.text === text) as Stop;
  const isAirport =
    (trip.direction === 'from_airport' && text === trip.originText) ||
    (trip.direction === 'to_airport' && text === trip.destText);
  const airportLocation =
    isAirport && trip.airport ? { airport: trip.airport, terminal: trip.terminal } : null;
  return { address, kind, detail: airportLocation?.airport ?? null, airportLocation };
}

/** The first `limit` addresses that contain every word of `query`, or else those that it is a short name of. */
export function searchPastAddresses(
  addresses: PastAddresses,
  query: string,
  { limit, kind }: { limit: number; kind: AddressOption['kind'] },
): AddressOption[] {
  function findOptions(isMatch: (foldedText: string) => boolean): AddressOption[] {
    const options: AddressOption[] = [];
    for (const address of addresses) {
      if (options.length === limit) break;
      if (isMatch(address.foldedText)) options.push(toAddressOption(address, kind));
    }
    return options;
  }

  const words = query.split(/[\s,，]+/).map(foldText);
  const options = findOptions((text) => words.every((word) => text.includes(word)));
  const shortNamePattern = options.length === 0 && createShortNamePattern(query);
  return shortNamePattern ? findOptions((text) => shortNamePattern.test(text)) : options;
}
