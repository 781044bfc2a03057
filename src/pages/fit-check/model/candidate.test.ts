import { toInstant } from '@test/builders/trip';

import {
  applyEstimate,
  changeDay,
  changePickupAt,
  changePlace,
  createCandidate,
  swapPlaces,
} from './candidate';
import { getVerdict } from './verdict';

const arrival = createCandidate({
  direction: 'from_airport',
  airport: 'TPE',
  terminal: '2',
  originText: 'Taoyuan Airport T2',
  destText: 'Neihu',
  flightAt: toInstant('08:00'),
  pickupAt: toInstant('08:30'),
  dropoffAt: toInstant('09:30'),
});

it('keeps the landing time when the pick-up time changes', () => {
  expect(changePickupAt(arrival, toInstant('09:00'))).toMatchObject({
    flightAt: toInstant('08:00'),
    dropoffAt: toInstant('10:00'),
  });
});

it('moves the flight to a corrected day', () => {
  expect(changeDay(arrival, '2027-01-17').flightAt).toBe(toInstant('08:00', '2027-01-17'));
});

it('turns an arrival into a departure when the places are swapped', () => {
  expect(swapPlaces(arrival)).toMatchObject({ direction: 'to_airport', originText: 'Neihu' });
});

it('forgets the terminal when the airport is replaced by an address', () => {
  const candidate = changePlace(arrival, 'origin', { text: 'Banqiao', lat: null, lng: null }, null);
  expect(candidate).toMatchObject({ direction: null, airport: null, terminal: null });
});

it('leaves the end of a trip unknown when it starts and ends at one address', () => {
  const trip = applyEstimate(createCandidate({}), { km: 0, durationMin: 0, isApproximate: false }, 40);
  expect(getVerdict(trip, [])).toEqual({ kind: 'unverified', caveat: 'noEnd' });
});
