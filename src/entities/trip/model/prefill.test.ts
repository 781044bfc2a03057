import { buildTrip } from '@test/builders/trip';

import { buildDuplicatePrefill, buildReturnPrefill } from './prefill';

it('reverses the direction and the route of a return trip', () => {
  const [first, second] = ['Shilin', 'Neihu'].map((text) => ({ text, lat: null, lng: null }));
  const trip = buildTrip({ direction: 'to_airport', originLat: 25, stops: [first!, second!] });
  expect(buildReturnPrefill(trip)).toMatchObject({
    direction: 'from_airport',
    originText: 'Taoyuan Airport',
    destText: 'Banqiao',
    destLat: 25,
    stops: [second, first],
  });
});

it.each(['status', 'pickupAt', 'flightNo', 'amountPaid', 'commissionPaidAmount', 'captureId'])(
  'does not copy %s to a duplicate',
  (field) => expect(buildDuplicatePrefill(buildTrip())).not.toHaveProperty(field),
);

it('does not take the payer of a cancellation fee for the payer of the fare', () => {
  const trip = buildTrip({ status: 'cancelled', cancellationFee: 300_00, passengerPayableAmount: 0 });
  expect(buildDuplicatePrefill(trip)).not.toHaveProperty('passengerPayableAmount');
});
