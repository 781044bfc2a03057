import { getOrderValues, type Capture, type IndexedOrder, type Order } from '@/entities/capture';
import { getCommissionUpdate, type Sources } from '@/entities/source';
import type { Trip, TripInput } from '@/entities/trip';
import {
  findDuplicateTrip,
  findTargetTrips,
  getTripUpdate,
  type MatchContext,
} from '@/features/order-matching';
import { toTripInput } from '@/features/save-trip';
import { resolveMergedRecord } from '@/shared/lib/merge';

export type NewItem = IndexedOrder & { kind: 'new'; values: Partial<TripInput>; duplicate: Trip | undefined };

/** A change or a cancellation whose trip is known. `update` is empty if the trip is already up to date. */
export type MatchedItem = IndexedOrder & {
  kind: 'change' | 'cancellation';
  trip: Trip;
  current: TripInput;
  update: Partial<TripInput>;
  candidates: Trip[];
};

export type UnmatchedItem = IndexedOrder & { kind: 'unmatched'; candidates: Trip[] };

export type ReviewItem = NewItem | MatchedItem | UnmatchedItem;

function getChangeUpdate(trip: TripInput, order: Order, sources: Sources): Partial<TripInput> {
  const update = getTripUpdate(trip, order);
  if (typeof update.fare !== 'number' || order.fields.commissionAmount !== undefined) return update;
  return {
    ...update,
    ...getCommissionUpdate(resolveMergedRecord(sources, trip.sourceId), trip, update.fare),
  };
}

/** `chosenTripId` is the driver's answer when the message fits several trips. */
export function createReviewItem(
  capture: Capture,
  indexedOrder: IndexedOrder,
  chosenTripId: string | undefined,
  context: MatchContext & { sources: Sources },
): ReviewItem {
  const { order } = indexedOrder;
  if (order.intent === 'create') {
    const values = getOrderValues(capture, order);
    return { ...indexedOrder, kind: 'new', values, duplicate: findDuplicateTrip(values, context) };
  }

  const { candidates, match } = findTargetTrips(order.matchFields, capture.capturedAt, context);
  const isRepeatedCancellation = order.intent === 'cancel' && candidates.length === 0;
  const defaultTrip = isRepeatedCancellation
    ? findTargetTrips(order.matchFields, capture.capturedAt, context, ['cancelled']).match
    : match;
  const trip = chosenTripId ? candidates.find(({ id }) => id === chosenTripId) : defaultTrip;
  if (!trip) return { ...indexedOrder, kind: 'unmatched', candidates };

  const current = toTripInput(trip, resolveMergedRecord(context.passengers, trip.passengerId));
  const matched = { ...indexedOrder, trip, current, candidates };
  return order.intent === 'cancel'
    ? { ...matched, kind: 'cancellation', update: trip.status === 'cancelled' ? {} : { status: 'cancelled' } }
    : { ...matched, kind: 'change', update: getChangeUpdate(current, order, context.sources) };
}

/** Whether the calendar already holds what the order says. */
export function isAlreadySaved(item: ReviewItem): boolean {
  if (item.kind === 'new') return item.duplicate !== undefined;
  return item.kind !== 'unmatched' && Object.keys(item.update).length === 0;
}

/** A duplicate can be ticked, since two bookings can look alike. */
export function isSelectable(item: ReviewItem): boolean {
  return item.kind === 'new' || (item.kind !== 'unmatched' && !isAlreadySaved(item));
}

/** Turns a change that found no trip into a new order: what identified the trip, then the new values. */
export function convertToNewOrder({ matchFields, fields }: Order): Partial<Order> {
  const { pickupAt, pickupDate, ...identity } = matchFields;
  const hasNewTime = fields.pickupAt !== undefined || fields.pickupDate !== undefined;
  const oldTime = pickupAt === undefined ? { pickupDate } : { pickupAt };
  return { intent: 'create', fields: { ...identity, ...(!hasNewTime && oldTime), ...fields } };
}
