import type { Trip } from '@/entities/trip';
import { createShortNamePattern, foldText } from '@/shared/lib/text';

const AIRPORT_WORD = '機場';
/** Every airport's short name keeps this character, so other queries skip the scan of addresses. */
const AIRPORT_CHARACTER = '機';

/**
 * Returns a predicate for trips that start or end at an airport whose short name is `query`, or null if
 * `query` cannot be a short name. Other addresses are excluded, since 台北 would match 台中市北區.
 */
export function createAirportMatcher(query: string): ((trip: Trip) => boolean) | null {
  const pattern = createShortNamePattern(query);
  if (!pattern || !query.includes(AIRPORT_CHARACTER)) return null;

  // Most trips share a few airport addresses, so each is folded once.
  const isMatchByAddress = new Map<string, boolean>();
  const matchesAddress = (address: string | null): boolean => {
    if (!address?.includes(AIRPORT_WORD)) return false;
    const isMatch = isMatchByAddress.get(address) ?? pattern.test(foldText(address));
    isMatchByAddress.set(address, isMatch);
    return isMatch;
  };
  return (trip) => matchesAddress(trip.originText) || matchesAddress(trip.destText);
}
