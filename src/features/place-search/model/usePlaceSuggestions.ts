import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useSettings } from '@/entities/settings';
import { searchPlaces, useApiClient, type PlaceSuggestion } from '@/shared/api';
import { useLanguage } from '@/shared/i18n';
import { useDebouncedValue } from '@/shared/lib/time';

import type { AddressOption } from './address-option';

const DEBOUNCE_MS = 200;
const REQUEST_TIMEOUT_MS = 5000;
const MAX_QUERY_LENGTH = 500;

function toAddressOption({ text, lat, lng, kind, detail, terminal = null }: PlaceSuggestion): AddressOption {
  const isAirport = kind === 'airport' || kind === 'terminal';
  const airportLocation = isAirport && detail ? { airport: detail, terminal } : null;
  return { address: { text, lat, lng }, kind, detail, airportLocation };
}

/** The server's suggestions for `query`. The previous ones stay while a request is under way. */
export function usePlaceSuggestions(query: string): {
  options: AddressOption[];
  isLoading: boolean;
  isUnavailable: boolean;
} {
  const client = useApiClient();
  const { homeLat, homeLng } = useSettings();
  const q = useDebouncedValue(query, DEBOUNCE_MS);
  const params = { q, locale: useLanguage(), lat: homeLat ?? undefined, lng: homeLng ?? undefined };
  const isSearchable = query !== '' && query.length <= MAX_QUERY_LENGTH;

  const { data, isFetching, isError } = useQuery({
    queryKey: ['places', params],
    queryFn: ({ signal }) => searchPlaces(params, { client, signal, timeoutMs: REQUEST_TIMEOUT_MS }),
    enabled: isSearchable && q === query,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    networkMode: 'always',
    retry: false,
  });

  if (!isSearchable) return { options: [], isLoading: false, isUnavailable: false };
  return {
    options: data?.places.map(toAddressOption) ?? [],
    isLoading: isFetching || q !== query,
    isUnavailable: isError,
  };
}
