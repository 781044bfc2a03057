import { useMemo } from 'react';

import { useSources } from '@/entities/source';
import { useTrips } from '@/entities/trip';
import { createCustomerFilter } from '@/features/customer-records';
import { useTranslation } from '@/shared/i18n';
import { useToday } from '@/shared/lib/time';

import {
  buildSourceRows,
  getPeriodRange,
  groupTripsBySource,
  sortSourceRows,
  type Period,
  type SourceRow,
  type SourceSort,
} from './source-rows';

interface SourceRowOptions {
  /** When not empty, it also finds archived sources. */
  query: string;
  period: Period;
  sort: SourceSort;
  isArchiveShown: boolean;
}

/** An archived source stays listed while it has a balance. */
function isHiddenByDefault({ source, balance }: SourceRow): boolean {
  return source !== null && source.isArchived && balance === 0;
}

export function useSourceRows({ query, period, sort, isArchiveShown }: SourceRowOptions) {
  const { t } = useTranslation(['customers', 'trip']);
  const sources = useSources();
  const trips = useTrips();
  const today = useToday();
  const groups = useMemo(() => groupTripsBySource(sources, trips.values()), [sources, trips]);
  const allRows = useMemo(
    () => buildSourceRows(groups, getPeriodRange(period, today)),
    [groups, period, today],
  );

  const isMatch = createCustomerFilter(query);
  function isListed(row: SourceRow): boolean {
    if (query === '') return isArchiveShown || !isHiddenByDefault(row);
    const typeLabel = row.type ? t(`trip:sourceType.${row.type}`) : t('unlinked.noSource');
    return (row.source !== null && isMatch(row.source)) || isMatch({ name: typeLabel, phone: null });
  }

  return {
    allRows,
    rows: sortSourceRows(allRows.filter(isListed), sort),
    archivedCount: query === '' ? allRows.filter(isHiddenByDefault).length : 0,
  };
}
