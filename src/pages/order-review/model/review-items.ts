import {
  getOrderValues,
  type Capture,
  type IndexedOrder,
  type Order,
  type OrderOutcome,
} from '@/entities/capture';
import { getCommissionUpdate, type Sources } from '@/entities/source';
import type { Trip, TripInput } from '@/entities/trip';
import {
  findDuplicateTrip,
  findTargetTrips,
  getTripUpdate,
  isRepeatedShift,
  listPossibleTrips,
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
  /** The trips that the driver can choose from. */
  choices: Trip[];
};

/** `matchCount` is 0 when no trip in `choices` matches the message. */
export type UnmatchedItem = IndexedOrder & { kind: 'unmatched'; choices: Trip[]; matchCount: number };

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
  const choices =
    candidates.length > 0
      ? candidates
      : listPossibleTrips(order.matchFields, capture.capturedAt, context.index);
  const trip = chosenTripId ? choices.find(({ id }) => id === chosenTripId) : defaultTrip;
  if (!trip) return { ...indexedOrder, kind: 'unmatched', choices, matchCount: candidates.length };

  const current = toTripInput(trip, resolveMergedRecord(context.passengers, trip.passengerId));
  const matched = { ...indexedOrder, trip, current, choices };
  return order.intent === 'cancel'
    ? { ...matched, kind: 'cancellation', update: trip.status === 'cancelled' ? {} : { status: 'cancelled' } }
    : { ...matched, kind: 'change', update: getChangeUpdate(current, order, context.sources) };
}

/** Whether the trip of a change or a cancellation needs no update. */
export function isUpToDate({ update }: MatchedItem): boolean {
  return Object.keys(update).length === 0;
}

/** Whether the calendar appears to hold what the order says. Such an item starts unticked. */
export function isAlreadySaved(item: ReviewItem): boolean {
  if (item.kind === 'new') return item.duplicate !== undefined;
  return item.kind !== 'unmatched' && (isUpToDate(item) || isRepeatedShift(item.current, item.order));
}

/** A duplicate or a repeated shift can be ticked, since two bookings or two delays can look alike. */
export function isSelectable(item: ReviewItem): boolean {
  return item.kind === 'new' || (item.kind !== 'unmatched' && !isUpToDate(item));
}

export function assignOutcome(
  items: readonly ReviewItem[],
  outcome: OrderOutcome,
): Record<number, OrderOutcome> {
  return Object.fromEntries(items.map(({ orderIndex }) => [orderIndex, outcome]));
}

/** Turns a change that found no trip into a new order: what identified the trip, then the new values. */
export function convertToNewOrder({ matchFields, fields }: Order): Partial<Order> {
  const { pickupAt, pickupDate, ...identity } = matchFields;
  const hasNewTime = fields.pickupAt !== undefined || fields.pickupDate !== undefined;
  const oldTime = pickupAt === undefined ? { pickupDate } : { pickupAt };
  return {
    intent: 'create',
    fields: { ...identity, ...(!hasNewTime && oldTime), ...fields },
    changeFields: fields,
  };
}

/** Undoes `convertToNewOrder`. */
export function convertToChange({ changeFields }: Order): Partial<Order> {
  return { intent: 'update', fields: changeFields, changeFields: undefined, edits: {} };
}
