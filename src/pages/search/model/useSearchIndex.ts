import { useEffect, useState } from 'react';

import { usePassengers } from '@/entities/passenger';
import { useSources } from '@/entities/source';
import { useTrips } from '@/entities/trip';
import { useIsHistoryLoaded } from '@/shared/storage';

import { buildSearchIndex, type SearchEntry } from './search-index';

/** Null until the first index is ready. After an edit the previous index stays until the new one is. */
export function useSearchIndex(): SearchEntry[] | null {
  const trips = useTrips();
  const passengers = usePassengers();
  const sources = useSources();
  const isHistoryLoaded = useIsHistoryLoaded();
  const [entries, setEntries] = useState<SearchEntry[] | null>(null);

  useEffect(() => {
    if (!isHistoryLoaded) return undefined;
    const builder = buildSearchIndex(trips.values(), passengers, sources);
    function buildNextChunk(): void {
      const step = builder.next();
      if (step.done) setEntries(step.value);
      else timer = setTimeout(buildNextChunk);
    }
    let timer = setTimeout(buildNextChunk);
    return () => clearTimeout(timer);
  }, [trips, passengers, sources, isHistoryLoaded]);

  return entries;
}
