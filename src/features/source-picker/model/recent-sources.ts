import { useMemo } from 'react';

import { useSources, type Source, type Sources } from '@/entities/source';
import { useTrips, type Trip } from '@/entities/trip';
import { listDistinctRecords, resolveMergedRecord } from '@/shared/lib/merge';

/** The sources that are not archived, ordered by when a trip of theirs was last added. */
function listRecentSources(sources: Sources, trips: Iterable<Trip>): Source[] {
  const lastUsedAtByLinkedId = new Map<string, number>();
  for (const { sourceId, createdAt } of trips) {
    if (sourceId !== null && createdAt > (lastUsedAtByLinkedId.get(sourceId) ?? -1)) {
      lastUsedAtByLinkedId.set(sourceId, createdAt);
    }
  }
  const lastUsedAtBySource = new Map<Source | undefined, number>();
  for (const [sourceId, usedAt] of lastUsedAtByLinkedId) {
    const source = resolveMergedRecord(sources, sourceId);
    lastUsedAtBySource.set(source, Math.max(usedAt, lastUsedAtBySource.get(source) ?? 0));
  }
  const getLastUsedAt = (source: Source) => lastUsedAtBySource.get(source) ?? source.updatedAt;
  return listDistinctRecords(sources)
    .filter((source) => !source.isArchived)
    .sort((first, second) => getLastUsedAt(second) - getLastUsedAt(first));
}

export function useRecentSources(): Source[] {
  const sources = useSources();
  const trips = useTrips();
  return useMemo(() => listRecentSources(sources, trips.values()), [sources, trips]);
}
