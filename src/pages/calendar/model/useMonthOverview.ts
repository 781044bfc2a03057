import { useMemo } from 'react';

import { useTripIndex } from '@/entities/trip';
import { useScheduleRange } from '@/features/schedule';
import { getDayRange, getMonthEnd, useNow, type DayKey } from '@/shared/lib/time';
import { useIsLoadedSince } from '@/shared/storage';

import { buildMonthOverview, type MonthOverview } from './month-overview';
import type { StatusFilter } from './status-filter';

/** Null while the month's trips are still being read from storage. */
export function useMonthOverview(firstDay: DayKey, filter: StatusFilter): MonthOverview | null {
  const lastDay = getMonthEnd(firstDay);
  const { start, end } = getDayRange(firstDay, lastDay);
  const range = useScheduleRange(start, end);
  const index = useTripIndex();
  const now = useNow();
  const isLoaded = useIsLoadedSince(start);
  return useMemo(
    () =>
      isLoaded
        ? buildMonthOverview({ firstDay, lastDay, range, untimedTrips: index.listUntimed(), filter, now })
        : null,
    [isLoaded, firstDay, lastDay, range, index, filter, now],
  );
}
