import { listMissingRequiredFields, type RequiredField } from './status';
import { isAirportTrip, type TripFields } from './trip';

export type MissingField = RequiredField | 'passengerPhone' | 'fare' | 'paxCount' | 'flightNo';

export function listMissingFields(trip: TripFields, passengerPhone: string | null): MissingField[] {
  if (trip.status === 'cancelled') return [];
  if (trip.status === 'completed') return trip.fare === null ? ['fare'] : [];

  // A confirmed trip lacks a required field only if another phone cleared it while it was pending there.
  const missingFields: MissingField[] = listMissingRequiredFields(trip);
  if (trip.status === 'pending') return missingFields;

  if (!passengerPhone) missingFields.push('passengerPhone');
  if (trip.fare === null) missingFields.push('fare');
  if (trip.paxCount === null) missingFields.push('paxCount');
  if (isAirportTrip(trip) && !trip.flightNo) missingFields.push('flightNo');
  return missingFields;
}
