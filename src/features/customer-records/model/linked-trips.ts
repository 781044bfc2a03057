import { useMemo } from 'react';

import { usePassengers } from '@/entities/passenger';
import { useSources } from '@/entities/source';
import { type Trip, useTrips } from '@/entities/trip';
import { listMergedIds } from '@/shared/lib/merge';
import { useIsHistoryLoaded } from '@/shared/storage';

import { sortOldestFirst } from './ledger';

function useLinkedTrips(
  field: 'sourceId' | 'passengerId',
  records: Parameters<typeof listMergedIds>[0],
  id: string | undefined,
): Trip[] | null {
  const trips = useTrips();
  const isHistoryLoaded = useIsHistoryLoaded();
  return useMemo(() => {
    if (id === undefined || !isHistoryLoaded) return null;
    const ids = new Set<string | null>(listMergedIds(records, id));
    return sortOldestFirst([...trips.values()].filter((trip) => ids.has(trip[field])));
  }, [field, records, id, trips, isHistoryLoaded]);
}

/** The trips of a source and of those merged into it, oldest first; null until the history has loaded. */
export function useSourceTrips(sourceId: string | undefined): Trip[] | null {
  return useLinkedTrips('sourceId', useSources(), sourceId);
}

/** The trips of a passenger and of those merged into them, oldest first; null until the history has loaded. */
export function usePassengerTrips(passengerId: string | undefined): Trip[] | null {
  return useLinkedTrips('passengerId', usePassengers(), passengerId);
}
