import { useMemo } from 'react';

import { getRouteId, routeCollection, useRoutes, type Leg, type Routes } from '@/entities/route';
import { selectSettings, useSettings } from '@/entities/settings';
import {
  getDestination,
  getOrigin,
  getScheduleRange,
  getTripIndex,
  isTripOver,
  listTripConnections,
  useTripIndex,
  type Connection,
  type Schedule,
  type ScheduleRange,
  type Trip,
  type TripIndex,
} from '@/entities/trip';
import { useNow } from '@/shared/lib/time';
import { useLocalStore, type LocalStore } from '@/shared/storage';

import { useRouteLoader, useRoutePrefetch } from './route-queries';

function createSchedule(index: TripIndex, routes: Routes, bufferMin: number, now: number): Schedule {
  return {
    index,
    bufferMin,
    now,
    getRouteMin: (origin, destination) =>
      routes.get(getRouteId({ origin, destination }))?.estimate?.durationMin ?? null,
  };
}

/** The schedule as it is stored at this instant, for code outside rendering. */
export function getSchedule(store: LocalStore): Schedule {
  const { bufferMin } = selectSettings(store.state.getState());
  return createSchedule(getTripIndex(store), store.getRecords(routeCollection), bufferMin, Date.now());
}

/** The empty drives that the verdicts of `connections` depend on. */
export function listConnectionLegs(connections: readonly Connection[], now: number): Leg[] {
  return connections.flatMap(({ earlier, later, kind, basis }) => {
    if (kind === 'overlap' || basis === 'same_terminal' || basis === 'same_address') return [];
    if (isTripOver(later, now)) return [];
    const origin = getDestination(earlier);
    const destination = getOrigin(later);
    return origin && destination ? [{ origin, destination }] : [];
  });
}

export function useSchedule(): Schedule {
  const index = useTripIndex();
  const routes = useRoutes();
  const { bufferMin } = useSettings();
  const now = useNow();
  return useMemo(() => createSchedule(index, routes, bufferMin, now), [index, routes, bufferMin, now]);
}

/** The trips and verdicts of `[startAt, endAt)`; missing routes are fetched in the background. */
export function useScheduleRange(startAt: number, endAt: number): ScheduleRange {
  const schedule = useSchedule();
  const range = useMemo(() => getScheduleRange(schedule, startAt, endAt), [schedule, startAt, endAt]);
  useRoutePrefetch(listConnectionLegs(range.connections, schedule.now));
  return range;
}

/** The connections of a stored or unsaved trip; missing routes are fetched in the background. */
export function useTripConnections(
  trip: Trip | undefined,
  otherUnsavedTrips?: readonly Trip[],
): Connection[] {
  const schedule = useSchedule();
  const connections = trip ? listTripConnections(schedule, trip, otherUnsavedTrips) : [];
  useRoutePrefetch(listConnectionLegs(connections, schedule.now));
  return connections;
}

/** Returns a function that gives the connections `trip` would have, after a short wait for missing routes. */
export function useConnectionCheck(): (
  trip: Trip,
  otherUnsavedTrips?: readonly Trip[],
) => Promise<Connection[]> {
  const store = useLocalStore();
  const loadRoutes = useRouteLoader();
  return async (trip, otherUnsavedTrips) => {
    const listConnections = () => listTripConnections(getSchedule(store), trip, otherUnsavedTrips);
    await loadRoutes(listConnectionLegs(listConnections(), Date.now()));
    return listConnections();
  };
}
