import { useDeferredValue, useMemo } from 'react';

import { usePassengers } from '@/entities/passenger';
import { getHome, type Settings, useSettings } from '@/entities/settings';
import { useTrips, type Trip } from '@/entities/trip';
import { listMergedIds } from '@/shared/lib/merge';
import { foldText } from '@/shared/lib/text';

import type { AddressOption } from './address-option';
import { listPastAddresses, searchPastAddresses, type PastAddresses } from './past-addresses';
import { usePlaceSuggestions } from './usePlaceSuggestions';

const PASSENGER_OPTION_LIMIT = 3;
/** While typing, past addresses leave room for the server's suggestions above the keyboard. */
const PAST_OPTION_LIMITS = { typing: 3, browsing: 8 };

const NO_TRIPS: ReadonlyMap<string, Trip> = new Map();
const pastAddressCache = new WeakMap<ReadonlyMap<string, Trip>, PastAddresses>();

function getPastAddresses(trips: ReadonlyMap<string, Trip>): PastAddresses {
  const addresses = pastAddressCache.get(trips) ?? listPastAddresses(trips.values());
  pastAddressCache.set(trips, addresses);
  return addresses;
}

function usePassengerAddresses(passengerId: string | null): PastAddresses {
  const trips = useTrips();
  const passengers = usePassengers();
  return useMemo(() => {
    if (passengerId === null) return [];
    const passengerIds = new Set(listMergedIds(passengers, passengerId));
    return listPastAddresses([...trips.values()].filter((trip) => passengerIds.has(trip.passengerId ?? '')));
  }, [trips, passengers, passengerId]);
}

function listHomeOptions(settings: Settings, query: string): AddressOption[] {
  const address = getHome(settings);
  if (!address || query === '' || !foldText(address.text).includes(foldText(query))) return [];
  return [{ address, kind: 'home', detail: null, airportLocation: null }];
}

/** Keeps the first option of each text, with coordinates from a later one if it has none. */
function mergeDuplicateOptions(options: readonly AddressOption[]): AddressOption[] {
  const optionsByText = new Map<string, AddressOption>();
  for (const option of options) {
    const foldedText = foldText(option.address.text);
    const first = optionsByText.get(foldedText) ?? option;
    optionsByText.set(foldedText, {
      ...first,
      address: first.address.lat === null ? option.address : first.address,
      airportLocation: first.airportLocation ?? option.airportLocation,
    });
  }
  return [...optionsByText.values()];
}

/** The passenger's addresses, the driver's other past addresses, then the server's suggestions. */
export function useAddressOptions(query: string, passengerId: string | null) {
  // Indexing a long history takes several frames, so the search is shown first.
  const pastAddresses = getPastAddresses(useDeferredValue(useTrips(), NO_TRIPS));
  const passengerAddresses = usePassengerAddresses(passengerId);
  const settings = useSettings();
  const { options: placeOptions, ...status } = usePlaceSuggestions(query);
  const limit = query === '' ? PAST_OPTION_LIMITS.browsing : PAST_OPTION_LIMITS.typing;
  const options = mergeDuplicateOptions([
    ...searchPastAddresses(passengerAddresses, query, { limit: PASSENGER_OPTION_LIMIT, kind: 'passenger' }),
    ...searchPastAddresses(pastAddresses, query, { limit, kind: 'past' }),
    ...listHomeOptions(settings, query),
    ...placeOptions,
  ]);
  return { options, ...status };
}
