import { useMemo } from 'react';

import { useTripIndex, type ScheduleRange, type Trip } from '@/entities/trip';
import { useScheduleRange } from '@/features/schedule';
import { getDayRange, type DayKey } from '@/shared/lib/time';

import { buildDayRows, type DayRow } from './day-rows';

interface DayTrips {
  range: ScheduleRange;
  /** The day's trips that are not cancelled, those without a time last. */
  activeTrips: Trip[];
  rows: DayRow[];
}

export function useDayTrips(day: DayKey): DayTrips {
  const { start, end } = getDayRange(day);
  const range = useScheduleRange(start, end);
  const index = useTripIndex();
  return useMemo(() => {
    const untimedTrips = index.listUntimed().filter((trip) => trip.pickupDate === day);
    return {
      range,
      activeTrips: [...range.trips, ...untimedTrips].filter((trip) => trip.status !== 'cancelled'),
      rows: buildDayRows({ start, end }, range, untimedTrips),
    };
  }, [day, start, end, range, index]);
}
