import fc from 'fast-check';

import { TRIP_STATUSES, type Trip, type TripFields } from '@/entities/trip';
import { DAY_MS } from '@/shared/lib/time';

import { buildTrip, toInstant } from './trip';

export const AGENCY = { id: 'sunrise', name: 'Sunrise Travel', type: 'agency', payer: 'source' } as const;

/** A completed trip whose fare AGENCY owes. */
export function buildAgencyTrip(day: string, fields: Partial<TripFields & { id: string }>): Trip {
  return buildTrip({
    status: 'completed',
    pickupAt: toInstant('09:00', day),
    sourceId: AGENCY.id,
    passengerPayableAmount: 0,
    ...fields,
  });
}

const amountArbitrary = fc.option(fc.integer({ min: 0, max: 5000_00 }), { freq: 3 });

/** Trips from November 2026 to February 2027 with any combination of amounts, overpayments included. */
export const moneyTripsArbitrary: fc.Arbitrary<Trip[]> = fc.array(
  fc
    .record({
      status: fc.oneof(fc.constant('completed' as const), fc.constantFrom(...TRIP_STATUSES)),
      pickupAt: fc.integer({ min: -70, max: 40 }).map((dayOffset) => toInstant('00:00') + dayOffset * DAY_MS),
      sourceId: fc.constantFrom(AGENCY.id, 'merged', 'deleted', null),
      sourceType: fc.constantFrom('agency', 'fleet', null),
      fare: amountArbitrary,
      costs: amountArbitrary,
      amountPaid: amountArbitrary,
      passengerPayableAmount: fc.oneof(fc.constant(0), amountArbitrary),
      commissionAmount: amountArbitrary,
      commissionPaidAmount: amountArbitrary,
      cancellationFee: amountArbitrary,
    })
    .map(buildTrip),
  { maxLength: 12 },
);
