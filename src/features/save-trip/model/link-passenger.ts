import { findPassengerByPhone, type Passenger } from '@/entities/passenger';
import type { TripInput } from '@/entities/trip';
import { resolveMergedRecord } from '@/shared/lib/merge';
import { isSameText } from '@/shared/lib/text';

import type { SaveContext } from './save-context';

type Contact = Pick<Passenger, 'name' | 'phone'>;

interface PassengerLink {
  passengerId: string | null;
  /** The fields to write to that passenger, who is new if the id is unknown. */
  passengerFields?: Partial<Contact>;
  /** The given name, when the phone belongs to a passenger who keeps another one. */
  unusedName?: string;
}

function isSameName(first: string | null, second: string | null): boolean {
  return isSameText(first ?? '', second ?? '');
}

function hasOtherTrips(passenger: Passenger, tripId: string, context: SaveContext): boolean {
  if (!context.isHistoryLoaded) return true;
  for (const { id, passengerId } of context.trips.values()) {
    if (id !== tripId && resolveMergedRecord(context.passengers, passengerId) === passenger) return true;
  }
  return false;
}

/** Whether `contact` completes or corrects the trip's passenger, as opposed to naming another person. */
function canUpdatePassenger(passenger: Passenger, contact: Contact, tripId: string, context: SaveContext) {
  const replacesName = passenger.name !== null && !isSameName(passenger.name, contact.name);
  const replacesPhone = passenger.phone !== null && passenger.phone !== contact.phone;
  if (!replacesName && !replacesPhone) return true;
  if (replacesName && replacesPhone) return false;
  return context.trips.has(tripId) && !hasOtherTrips(passenger, tripId, context);
}

function linkPhoneOwner(owner: Passenger, name: string | null): PassengerLink {
  if (name === null || isSameName(owner.name, name)) return { passengerId: owner.id };
  if (owner.name === null) return { passengerId: owner.id, passengerFields: { name } };
  return { passengerId: owner.id, unusedName: name };
}

/**
 * Decides whose trip this is. A phone number finds a saved passenger; a name never does. A saved name or phone
 * is replaced only for a passenger who has no trip but this one.
 */
export function linkPassenger(
  tripId: string,
  fields: Partial<TripInput>,
  context: SaveContext,
): PassengerLink {
  const { passengerId = context.trips.get(tripId)?.passengerId ?? null } = fields;
  if (fields.passengerName === undefined && fields.passengerPhone === undefined) return { passengerId };

  const current = resolveMergedRecord(context.passengers, passengerId);
  const { passengerName: name = current?.name ?? null, passengerPhone: phone = current?.phone ?? null } =
    fields;
  if (name === null && phone === null) return { passengerId: null };

  const isCurrentPhone = phone !== null && phone === current?.phone;
  const owner = isCurrentPhone ? current : phone !== null && findPassengerByPhone(context.passengers, phone);
  if (owner && owner !== current) {
    // A name that was not edited belongs to the previous passenger.
    const isNameGiven = fields.passengerName !== undefined || !current?.phone;
    return linkPhoneOwner(owner, isNameGiven ? name : null);
  }
  if (current && canUpdatePassenger(current, { name, phone }, tripId, context)) {
    return { passengerId: current.id, passengerFields: { name, phone } };
  }
  if (owner) return linkPhoneOwner(owner, name);
  return { passengerId: context.createId(), passengerFields: { name, phone } };
}
