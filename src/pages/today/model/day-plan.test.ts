import { buildSchedule, buildTrip, toInstant } from '@test/builders/trip';

import {
  createTripIndex,
  findApproach,
  listTripConnections,
  type TimedTrip,
  type TripFields,
} from '@/entities/trip';

import { findFeaturedTrip, findShortRest, getLeaveByAt, listOverdueTrips } from './day-plan';

const TOMORROW = '2027-01-16';
const HOME = { text: 'Home', lat: 25, lng: 121 };

function buildTripAt(time: string, fields: Partial<TripFields> = {}, day?: string): TimedTrip {
  return { ...buildTrip(fields), pickupAt: toInstant(time, day) };
}

describe('findFeaturedTrip', () => {
  it('prefers the trip in progress to the next one', () => {
    const inProgress = buildTripAt('06:00', { status: 'in_progress' });
    expect(findFeaturedTrip(createTripIndex([inProgress, buildTripAt('09:00')]), toInstant('08:00'))).toBe(
      inProgress,
    );
  });

  it('keeps a trip whose pick-up time has just passed', () => {
    const late = buildTripAt('07:50');
    expect(findFeaturedTrip(createTripIndex([late, buildTripAt('09:00')]), toInstant('08:00'))).toBe(late);
  });

  it('looks past midnight late in the evening', () => {
    const nightTrip = buildTripAt('00:30', {}, TOMORROW);
    expect(findFeaturedTrip(createTripIndex([nightTrip]), toInstant('23:00'))).toBe(nightTrip);
  });
});

it('lists only open trips that should have ended as overdue', () => {
  const overdue = buildTripAt('05:00');
  const index = createTripIndex([
    overdue,
    buildTripAt('04:00', { status: 'completed' }),
    buildTripAt('07:30'),
  ]);
  expect(listOverdueTrips(index, toInstant('08:00'), undefined)).toEqual([overdue]);
});

it('does not list a past draft as overdue', () => {
  const index = createTripIndex([buildTripAt('05:00', { status: 'pending', destText: null })]);
  expect(listOverdueTrips(index, toInstant('08:00'), undefined)).toEqual([]);
});

describe('findShortRest', () => {
  it.each([
    ['05:59', true],
    ['06:00', false],
  ])('after a trip that ends at midnight, a pick-up at %s is a short rest: %s', (time, expected) => {
    const index = createTripIndex([buildTripAt('23:00'), buildTripAt(time, {}, TOMORROW)]);
    expect(findShortRest(index, toInstant('12:00')) !== null).toBe(expected);
  });

  it("counts a trip just after midnight as the night's last", () => {
    const index = createTripIndex([buildTripAt('00:30', {}, TOMORROW), buildTripAt('07:00', {}, TOMORROW)]);
    expect(findShortRest(index, toInstant('12:00'))?.startAt).toBe(toInstant('01:30', TOMORROW));
  });
});

describe('the leave-by time of a 30-minute drive with a 20-minute buffer', () => {
  const previous = buildTripAt('08:00');

  function getApproachAt(time: string) {
    const trip = buildTripAt(time);
    const approach = findApproach(trip, listTripConnections(buildSchedule([previous]), trip), HOME)!;
    return { originText: approach.origin.text, leaveByAt: getLeaveByAt(trip, approach, 30, 20) };
  }

  it('starts from the last drop-off', () => {
    expect(getApproachAt('11:00')).toEqual({ originText: 'Taoyuan Airport', leaveByAt: toInstant('10:10') });
  });

  it('starts from home after a long break', () => {
    expect(getApproachAt('18:00').originText).toBe('Home');
  });

  it('gives up buffer before it cuts into the previous trip', () => {
    expect(getApproachAt('09:40').leaveByAt).toBe(toInstant('09:00'));
  });
});
