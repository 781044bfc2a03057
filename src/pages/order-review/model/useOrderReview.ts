import { useMemo, useState } from 'react';

import { listWaitingOrders, useCapture } from '@/entities/capture';
import { usePassengers } from '@/entities/passenger';
import { useRoutes } from '@/entities/route';
import { useSettings } from '@/entities/settings';
import { useSources } from '@/entities/source';
import { useTripIndex, useTrips, type Trip } from '@/entities/trip';
import { listTripLegs, useRoutePrefetch } from '@/features/schedule';

import { createReviewItem, isAlreadySaved, isSelectable, type ReviewItem } from './review-items';
import { planEdit } from './review-plan';

export interface ReviewRow {
  item: ReviewItem;
  /** The trip as it would be saved. */
  trip: Trip | undefined;
  isSelected: boolean;
}

/** The capture's waiting orders, each against the calendar as it is now. */
export function useOrderReview(captureId: string) {
  const capture = useCapture(captureId);
  const trips = useTrips();
  const index = useTripIndex();
  const passengers = usePassengers();
  const sources = useSources();
  const routes = useRoutes();
  const { airportWaitMin } = useSettings();
  const [selectionByOrderIndex, setSelectionByOrderIndex] = useState<Record<number, boolean>>({});
  const [tripIdByOrderIndex, setTripIdByOrderIndex] = useState<Record<number, string>>({});

  const items = useMemo(() => {
    if (!capture) return [];
    return listWaitingOrders(capture, trips).map((entry) =>
      createReviewItem(capture, entry, tripIdByOrderIndex[entry.orderIndex], { index, passengers, sources }),
    );
  }, [capture, trips, index, passengers, sources, tripIdByOrderIndex]);

  const plannedTrips = useMemo(
    () => items.map((item) => planEdit(item, { routes, airportWaitMin })?.trip),
    [items, routes, airportWaitMin],
  );
  useRoutePrefetch(
    plannedTrips.flatMap((trip) => (trip && trip.status !== 'cancelled' ? listTripLegs(trip) : [])),
  );

  const rows = items.map((item, itemIndex): ReviewRow => ({
    item,
    trip: plannedTrips[itemIndex],
    isSelected: isSelectable(item) && (selectionByOrderIndex[item.orderIndex] ?? !isAlreadySaved(item)),
  }));

  function setSelected(targetItems: readonly ReviewItem[], isSelected: boolean): void {
    const updates = Object.fromEntries(targetItems.map(({ orderIndex }) => [orderIndex, isSelected]));
    setSelectionByOrderIndex((current) => ({ ...current, ...updates }));
  }

  /** Unticks every row, or if none is ticked, restores the initial ticks. */
  function toggleAll(): void {
    if (rows.some(({ isSelected }) => isSelected)) setSelected(items, false);
    else setSelectionByOrderIndex({});
  }

  function chooseTrip(orderIndex: number, tripId: string): void {
    setTripIdByOrderIndex((current) => ({ ...current, [orderIndex]: tripId }));
  }

  return { capture, items, rows, setSelected, toggleAll, chooseTrip };
}
