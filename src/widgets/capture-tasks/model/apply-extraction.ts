import { captureCollection, createOrder, updateCapture, type Order } from '@/entities/capture';
import { passengerCollection } from '@/entities/passenger';
import type { Leg, Routes } from '@/entities/route';
import { selectSettings } from '@/entities/settings';
import { sourceCollection } from '@/entities/source';
import { createUnsavedTrip, getTripIndex, tripCollection, type TripInput } from '@/entities/trip';
import type { Extraction } from '@/features/order-extraction';
import { findDuplicateTrip } from '@/features/order-matching';
import { getSourceDefaults, saveTrips, toTripInput } from '@/features/save-trip';
import { getRouteFields, listTripLegs } from '@/features/schedule';
import { resolveMergedRecord } from '@/shared/lib/merge';
import type { LocalStore } from '@/shared/storage';

import { findDraftOrder, getDraftFill } from './draft-fill';

export interface ApplyContext {
  store: LocalStore;
  createId: () => string;
  loadRoutes: (legs: readonly Leg[]) => Promise<Routes>;
}

interface Draft {
  tripId: string;
  values: TripInput;
  touchedFields: string[];
}

function readDraft(store: LocalStore, captureId: string): Draft | undefined {
  const capture = store.getRecords(captureCollection).get(captureId);
  const trip = store.getRecords(tripCollection).get(capture?.draftTripId ?? '');
  if (!capture || !trip) return undefined;
  const passenger = resolveMergedRecord(store.getRecords(passengerCollection), trip.passengerId);
  return { tripId: trip.id, values: toTripInput(trip, passenger), touchedFields: capture.touchedFields };
}

/** The terms of the draft's source for `fare`, without those that the driver has touched. */
function getSourceTerms(
  store: LocalStore,
  { values, touchedFields }: Draft,
  fare: number | null,
): Partial<TripInput> {
  const source = resolveMergedRecord(store.getRecords(sourceCollection), values.sourceId);
  const terms = Object.entries(source ? getSourceDefaults(source, fare) : {});
  return Object.fromEntries(terms.filter(([field]) => !touchedFields.includes(field)));
}

async function fillDraft(
  { store, createId }: ApplyContext,
  draft: Draft,
  order: Order,
  routes: Routes,
): Promise<Order> {
  const { tripId, values, touchedFields } = draft;
  // What the message says takes precedence over the source's terms, which the draft already holds.
  const defaultedFields = Object.keys(getSourceTerms(store, draft, null)).map((field) => [field, null]);
  const fill = getDraftFill(
    { ...values, ...Object.fromEntries(defaultedFields) },
    touchedFields,
    order.fields,
  );
  const filledValues = { ...values, ...fill };
  const { airportWaitMin } = selectSettings(store.state.getState());
  const estimates = Object.entries(getRouteFields(filledValues, routes, airportWaitMin)).filter(
    ([field]) => values[field as keyof TripInput] === null && !touchedFields.includes(field),
  );
  const fields = {
    ...getSourceTerms(store, draft, filledValues.fare),
    ...fill,
    ...Object.fromEntries(estimates),
  };
  await saveTrips(store, createId, [{ tripId, fields }]);
  const hints = Object.fromEntries(Object.entries(order.hints).filter(([field]) => field in fill));
  return { ...order, tripId, hints, outcome: 'filled' };
}

/** Returns `orders` with the outcome of the one that the draft stands for. The others wait for review. */
async function resolveDraft(
  context: ApplyContext,
  draft: Draft,
  orders: Order[],
  routes: Routes,
): Promise<Order[]> {
  const { store } = context;
  const order = findDraftOrder(draft.values, orders);
  const replaceOrder = (next: Order) => orders.map((other) => (other === order ? next : other));

  // The driver has already finished this trip by hand, and nothing unchecked goes into it.
  if (draft.values.status !== 'pending') {
    return order && orders.length === 1
      ? replaceOrder({ ...order, tripId: draft.tripId, hints: {}, outcome: 'saved' })
      : orders;
  }

  const matchContext = { index: getTripIndex(store), passengers: store.getRecords(passengerCollection) };
  const duplicate = order && findDuplicateTrip(order.fields, matchContext);
  const isNewOrder = order && (!duplicate || duplicate.id === draft.tripId);
  if (isNewOrder) return replaceOrder(await fillDraft(context, draft, order, routes));

  // The message holds a change, a cancellation or a saved order, so an untouched draft has no purpose left.
  if (draft.touchedFields.length === 0) await store.commitDeletion(tripCollection, draft.tripId);
  return orders;
}

/** Writes a late extraction result into the capture and its draft. */
export async function applyExtraction(
  context: ApplyContext,
  captureId: string,
  extraction: Extraction,
): Promise<void> {
  const { store, createId, loadRoutes } = context;
  // Done first, so that no edit can slip in between reading the draft and saving it.
  await store.loadHistory();
  const newOrders = extraction.orders.map((order) => createOrder(order, createId()));
  const routes = await loadRoutes(listTripLegs(createUnsavedTrip(captureId, newOrders[0]?.fields ?? {})));
  // This write follows any touched fields that are still being stored, so the draft is read after it.
  await updateCapture(store, captureId, () => ({ recognizedText: extraction.recognizedText }));
  const draft = readDraft(store, captureId);
  if (!draft) return;
  const orders = await resolveDraft(context, draft, newOrders, routes);
  await updateCapture(store, captureId, () => ({ extractionStatus: 'done', failureCode: null, orders }));
}
