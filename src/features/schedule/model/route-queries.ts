import { queryOptions, useQueries, useQueryClient } from '@tanstack/react-query';

import {
  fetchRoute,
  getRouteId,
  listLegs,
  routeCollection,
  sumRouteEstimates,
  useRoutes,
  type Leg,
  type RouteEstimate,
  type Routes,
  type Waypoint,
} from '@/entities/route';
import { selectSettings } from '@/entities/settings';
import { useApiClient, type ApiClient } from '@/shared/api';
import { DAY_MS, MINUTE_MS, useNow } from '@/shared/lib/time';
import { useLocalStore, type LocalStore } from '@/shared/storage';

const ROUTE_MAX_AGE_MS = 30 * DAY_MS;
const MAX_PARALLEL_REQUESTS = 6;
/** Saving waits this long for routes; the verdict updates when a slower one arrives. */
const FOREGROUND_TIMEOUT_MS = 1200;

function createRouteQuery(store: LocalStore, client: ApiClient, leg: Leg) {
  return queryOptions({
    queryKey: ['route', getRouteId(leg)],
    queryFn: async () => {
      const { homeLat, homeLng } = selectSettings(store.state.getState());
      const route = await fetchRoute(client, leg, { lat: homeLat, lng: homeLng });
      await store.put(routeCollection, route);
      return route;
    },
  });
}

function listLegsToFetch(routes: Routes, legs: readonly Leg[], now: number): Leg[] {
  const legsById = new Map(legs.map((leg) => [getRouteId(leg), leg]));
  return [...legsById]
    .filter(([routeId]) => (routes.get(routeId)?.fetchedAt ?? -Infinity) < now - ROUTE_MAX_AGE_MS)
    .map(([, leg]) => leg);
}

/** Fetches the routes of `legs` that are not cached, in order. Returns whether a request is under way. */
export function useRoutePrefetch(legs: readonly Leg[]): boolean {
  const store = useLocalStore();
  const client = useApiClient();
  const legsToFetch = listLegsToFetch(useRoutes(), legs, useNow()).slice(0, MAX_PARALLEL_REQUESTS);
  return useQueries({
    queries: legsToFetch.map((leg) => ({
      ...createRouteQuery(store, client, leg),
      refetchOnReconnect: true,
      refetchInterval: MINUTE_MS,
    })),
    combine: (results) => results.some(({ isPending }) => isPending),
  });
}

/** Returns a function that fetches uncached routes and resolves to the cache, soon and even offline. */
export function useRouteLoader(): (legs: readonly Leg[]) => Promise<Routes> {
  const store = useLocalStore();
  const client = useApiClient();
  const queryClient = useQueryClient();

  return async (legs) => {
    const requests = listLegsToFetch(store.getRecords(routeCollection), legs, Date.now()).map((leg) =>
      queryClient.prefetchQuery(createRouteQuery(store, client, leg)),
    );
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, FOREGROUND_TIMEOUT_MS);
      void Promise.all(requests).then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
    return store.getRecords(routeCollection);
  };
}

/** The drive through `waypoints`. Pass settled values: each new waypoint causes a request. */
export function useRouteEstimate(waypoints: readonly Waypoint[]): {
  estimate: RouteEstimate | null;
  isLoading: boolean;
} {
  const legs = listLegs(waypoints);
  const isFetching = useRoutePrefetch(legs);
  const estimate = sumRouteEstimates(useRoutes(), legs);
  return { estimate, isLoading: estimate === null && isFetching };
}
