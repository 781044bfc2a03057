import { useMemo } from 'react';

import {
  findOrderByTripId,
  listWaitingOrders,
  useCaptures,
  type Capture,
  type IndexedOrder,
} from '@/entities/capture';
import { isDraft, useTrips, type Trip } from '@/entities/trip';

export type DraftItem =
  | { kind: 'trip'; trip: Trip; capture: Capture | undefined }
  | { kind: 'orders'; capture: Capture; orders: IndexedOrder[] };

function isUnfinished(trip: Trip, capture: Capture | undefined): boolean {
  return isDraft(trip) || findOrderByTripId(capture, trip.id)?.outcome === 'filled';
}

/** Messages with orders to review, then the pending trips that are incomplete or unchecked; newest first. */
function listDraftItems(
  trips: ReadonlyMap<string, Trip>,
  captures: ReadonlyMap<string, Capture>,
): DraftItem[] {
  const orderItems = [...captures.values()]
    .map((capture) => ({ kind: 'orders' as const, capture, orders: listWaitingOrders(capture, trips) }))
    .filter(({ orders }) => orders.length > 0)
    .sort((first, second) => second.capture.capturedAt - first.capture.capturedAt);
  const tripItems = [...trips.values()]
    .filter(({ status }) => status === 'pending')
    .map((trip) => ({ kind: 'trip' as const, trip, capture: captures.get(trip.captureId ?? '') }))
    .filter(({ trip, capture }) => isUnfinished(trip, capture))
    .sort((first, second) => second.trip.createdAt - first.trip.createdAt);
  return [...orderItems, ...tripItems];
}

export function useDraftItems(): DraftItem[] {
  const trips = useTrips();
  const captures = useCaptures();
  return useMemo(() => listDraftItems(trips, captures), [trips, captures]);
}

/** Each draft trip and each order that waits for review counts as one. */
export function useDraftCount(): number {
  return useDraftItems().reduce(
    (count, item) => count + (item.kind === 'orders' ? item.orders.length : 1),
    0,
  );
}
