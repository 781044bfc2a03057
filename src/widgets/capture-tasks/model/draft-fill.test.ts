import { buildNewOrder } from '@test/builders/capture';
import { toInstant } from '@test/builders/trip';
import fc from 'fast-check';

import { toTripInput } from '@/features/save-trip';

import { findDraftOrder, getDraftFill } from './draft-fill';

const FIELDS = {
  pickupAt: toInstant('08:00'),
  originText: 'Beitou',
  originLat: 25,
  destText: 'Xinyi',
  paxCount: 3,
  fare: 90000,
  flightNo: 'CI5',
};
const EMPTY_DRAFT = toTripInput({}, undefined);

it('never fills a touched field, even an empty one', () => {
  fc.assert(
    fc.property(fc.subarray(Object.keys(FIELDS)), (touchedFields) => {
      const filledFields = Object.keys(getDraftFill(EMPTY_DRAFT, touchedFields, FIELDS));
      expect(filledFields.filter((field) => touchedFields.includes(field))).toEqual([]);
    }),
    { seed: 1 },
  );
});

it('fills every field of an untouched draft', () => {
  expect(getDraftFill(EMPTY_DRAFT, [], FIELDS)).toMatchObject(FIELDS);
});

it('gives no coordinates to an address that the driver typed', () => {
  expect(getDraftFill({ ...EMPTY_DRAFT, originText: 'Neihu' }, [], FIELDS)).not.toHaveProperty('originLat');
});

it('adds the time to the day that the driver chose', () => {
  expect(getDraftFill({ ...EMPTY_DRAFT, pickupDate: '2027-01-15' }, [], FIELDS).pickupAt).toBe(
    FIELDS.pickupAt,
  );
});

it('does not move the trip off the day that the driver chose', () => {
  expect(getDraftFill({ ...EMPTY_DRAFT, pickupDate: '2027-01-16' }, [], FIELDS)).not.toHaveProperty(
    'pickupAt',
  );
});

it('does not fill a payment above the driver’s fare', () => {
  expect(getDraftFill({ ...EMPTY_DRAFT, fare: 50000 }, [], { amountPaid: 90000 })).toEqual({});
});

it('takes the order of a list that the driver started to enter', () => {
  const orders = [buildNewOrder('08:00'), buildNewOrder('14:00')];
  expect(findDraftOrder({ ...EMPTY_DRAFT, pickupAt: toInstant('14:00') }, orders)).toBe(orders[1]);
});
