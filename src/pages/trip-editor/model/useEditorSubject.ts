import { useState } from 'react';

import {
  findOrderByTripId,
  getOpenHints,
  getOrderValues,
  useCapture,
  type Capture,
  type Order,
} from '@/entities/capture';
import { usePassenger } from '@/entities/passenger';
import { useSources, type Sources } from '@/entities/source';
import { useTrip, type Trip, type TripInput } from '@/entities/trip';
import { getSourceDefaults, toTripInput } from '@/features/save-trip';
import { useDeviceServices } from '@/shared/device';

import { findFormSource } from './dependent-values';
import { getSourcePatch } from './form-patches';
import { getHighlights, type Highlights } from './highlights';

export type EditorParams = ReactNavigation.RootParamList['TripEditor'];

/** What the form edits. It follows the store while the form is open. */
export interface EditorSubject {
  /** The id under which the trip is saved. */
  tripId: string;
  isStored: boolean;
  /** The trip was deleted while the form was open, so saving creates a new one. */
  wasDeleted: boolean;
  /** Saving keeps the edits in the capture and creates no trip. */
  isReview: boolean;
  input: TripInput;
  capture: Capture | undefined;
  order: Order | undefined;
  highlights: Highlights;
}

function addSourceDefaults(fields: Partial<TripInput>, sources: Sources): Partial<TripInput> {
  const source = findFormSource({ sourceId: null, sourceName: null, ...fields }, sources);
  if (!source) return fields;
  const { sourceId, sourceType, sourceName } = getSourcePatch(source);
  return { ...getSourceDefaults(source, fields.fare ?? null), ...fields, sourceId, sourceType, sourceName };
}

function getOpenHighlights(capture: Capture | undefined, order: Order | undefined): Highlights {
  if (!capture || !order || order.outcome === 'saved') return {};
  const ignoredFields = [
    ...(order.tripId === capture.draftTripId ? capture.touchedFields : []),
    ...(capture.source ? ['sourceName', 'sourceType'] : []),
  ];
  const hints = Object.entries(getOpenHints(order)).filter(([field]) => !ignoredFields.includes(field));
  return getHighlights(order, Object.fromEntries(hints));
}

function useLastKnownTrip(trip: Trip | undefined): Trip | undefined {
  const [lastKnownTrip, setLastKnownTrip] = useState(trip);
  if (trip && trip !== lastKnownTrip) setLastKnownTrip(trip);
  return trip ?? lastKnownTrip;
}

/** Undefined if the trip or the order of `params` does not exist. */
export function useEditorSubject(params: EditorParams): EditorSubject | undefined {
  const { createId } = useDeviceServices();
  const [newTripId] = useState(createId);
  const orderCapture = useCapture(params.mode === 'order' ? params.captureId : null);
  const newOrder = params.mode === 'order' ? orderCapture?.orders[params.orderIndex] : undefined;
  const requestedId = params.mode === 'edit' ? params.tripId : newOrder?.tripId;

  const storedTrip = useTrip(requestedId);
  const trip = useLastKnownTrip(storedTrip);
  const capture = useCapture(trip?.captureId) ?? orderCapture;
  const order = requestedId === undefined ? undefined : findOrderByTripId(capture, requestedId);

  const prefill = params.mode === 'create' ? (params.prefill ?? {}) : undefined;
  const newFields = orderCapture && newOrder ? getOrderValues(orderCapture, newOrder) : prefill;
  const sources = useSources();
  const fields = trip ?? (newFields && addSourceDefaults(newFields, sources));
  const passenger = usePassenger(fields?.passengerId ?? null);
  if (!fields) return undefined;

  const wasDeleted = Boolean(trip && !storedTrip);
  return {
    tripId: wasDeleted ? newTripId : (requestedId ?? newTripId),
    isStored: storedTrip !== undefined,
    wasDeleted,
    isReview: params.mode === 'order' && Boolean(params.isReview) && !trip,
    input: toTripInput(fields, passenger),
    capture,
    order,
    highlights: getOpenHighlights(capture, order),
  };
}
