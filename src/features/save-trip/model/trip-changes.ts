import { passengerCollection, type Passenger } from '@/entities/passenger';
import { sourceCollection, type Source } from '@/entities/source';
import { createTripChange, EMPTY_TRIP_FIELDS, type TripFields, type TripInput } from '@/entities/trip';
import { resolveMergedRecord } from '@/shared/lib/merge';
import { createChange, type Change } from '@/shared/storage';

import { linkPassenger } from './link-passenger';
import { findOrCreateSource, getSourceDefaults } from './link-source';
import type { SaveContext } from './save-context';

export interface TripEdit {
  /** An unknown id creates a trip. */
  tripId: string;
  /** An absent field stays as it is, and null clears it. */
  fields: Partial<TripInput>;
}

/** Holds the passengers and sources that earlier trips of the batch have added. */
interface Batch extends SaveContext {
  passengers: Map<string, Passenger>;
  sources: Map<string, Source>;
  changes: Change[];
}

const NEW_PASSENGER = {
  name: null,
  phone: null,
  notes: null,
  mergedIntoId: null,
  createdAt: 0,
  updatedAt: 0,
};

function addPassenger({ tripId, fields }: TripEdit, stored: TripFields, batch: Batch): Partial<TripFields> {
  const { passengerId, passengerFields, unusedName } = linkPassenger(tripId, fields, batch);
  if (passengerId !== null && passengerFields) {
    const passenger = batch.passengers.get(passengerId) ?? { ...NEW_PASSENGER, id: passengerId };
    batch.passengers.set(passengerId, { ...passenger, ...passengerFields });
    batch.changes.push(createChange(passengerCollection, passengerId, passengerFields));
  }
  const { signText = stored.signText } = fields;
  return {
    ...(passengerId !== stored.passengerId && { passengerId }),
    // One number often books for several people, and the driver still has to meet the one who is named.
    ...(unusedName && signText === null && { signText: unusedName }),
  };
}

function addSource({ fields }: TripEdit, stored: TripFields, batch: Batch): Partial<TripFields> {
  const source = findOrCreateSource(fields, batch);
  if (!source) return {};
  if (!batch.sources.has(source.id)) {
    batch.sources.set(source.id, source);
    batch.changes.push(createChange(sourceCollection, source.id, { name: source.name, type: source.type }));
  }
  const link = { sourceId: source.id, sourceType: source.type, sourceName: source.name };
  if (source === resolveMergedRecord(batch.sources, stored.sourceId)) return link;

  const { fare = stored.fare } = fields;
  const defaults = Object.entries(getSourceDefaults(source, fare)).filter(([name, value]) => {
    const field = name as keyof TripFields;
    return value !== null && fields[field] === undefined && stored[field] === null;
  });
  return { ...link, ...Object.fromEntries(defaults) };
}

/** Returns the changes of one commit that saves `edits` with their passengers and sources. */
export function buildTripChanges(edits: readonly TripEdit[], context: SaveContext): Change[] {
  const batch: Batch = {
    ...context,
    passengers: new Map(context.passengers),
    sources: new Map(context.sources),
    changes: [],
  };
  for (const edit of edits) {
    const stored = context.trips.get(edit.tripId);
    const { passengerName: _name, passengerPhone: _phone, passengerId: _id, ...fields } = edit.fields;
    const tripFields = {
      ...(!stored && { status: EMPTY_TRIP_FIELDS.status }),
      ...fields,
      ...addPassenger(edit, stored ?? EMPTY_TRIP_FIELDS, batch),
      ...addSource(edit, stored ?? EMPTY_TRIP_FIELDS, batch),
    };
    batch.changes.push(createTripChange(edit.tripId, tripFields));
  }
  return batch.changes;
}
