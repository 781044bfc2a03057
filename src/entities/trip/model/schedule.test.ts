import { buildSchedule, buildTrip, toInstant } from '@test/builders/trip';
import { defineConflictProperties } from '@test/conflict-properties';

import { getDayRange } from '@/shared/lib/time';

import { listWorsenedConflicts } from './connection';
import { getScheduleRange, listTripConnections, type Schedule } from './schedule';
import type { Trip, TripFields } from './trip';

const morningTrip = buildTrip({ pickupAt: toInstant('08:00'), dropoffAt: toInstant('10:00') });

function checkTripAt(
  time: string,
  schedule = buildSchedule([morningTrip]),
  fields: Partial<TripFields> = {},
) {
  return listTripConnections(schedule, buildTrip({ id: 'new', pickupAt: toInstant(time), ...fields }));
}

function getDayConflicts(trips: Trip[], overrides: Partial<Schedule> = {}) {
  const { start, end } = getDayRange('2027-01-15');
  return getScheduleRange(buildSchedule(trips, overrides), start, end).conflictByTripId;
}

defineConflictProperties('2027-01-15');

describe('a new trip after one that ends at 10:00, 30 minutes away', () => {
  it.each([
    ['09:59', 'overlap'],
    ['10:00', 'unreachable'],
    ['10:29', 'unreachable'],
    ['10:30', 'tight'],
    ['10:49', 'tight'],
    ['10:50', null],
  ])('at %s has the conflict %s', (time, kind) => {
    expect(checkTripAt(time)).toMatchObject([{ kind }]);
  });

  it('needs the buffer when no route is known', () => {
    const schedule = buildSchedule([morningTrip], { getRouteMin: () => null });
    expect(checkTripAt('10:30', schedule)).toMatchObject([{ kind: 'tight', neededMin: 20, basis: 'buffer' }]);
  });

  it('needs no drive from the same address in another spelling', () => {
    expect(checkTripAt('10:20', undefined, { originText: 'TAOYUAN  airport' })).toMatchObject([
      { neededMin: 0 },
    ]);
  });
});

describe('a drop-off followed by a pick-up at the same airport', () => {
  const departure = { ...morningTrip, direction: 'to_airport', airport: 'TPE', terminal: '2' } as const;
  const arrival = { direction: 'from_airport', airport: 'TPE', originText: 'Taoyuan Airport' } as const;

  it('needs no drive at the same terminal', () => {
    const connections = checkTripAt('10:20', buildSchedule([departure]), { ...arrival, terminal: '2' });
    expect(connections).toMatchObject([{ neededMin: 0, basis: 'same_terminal' }]);
  });

  it('needs a drive to another terminal', () => {
    const connections = checkTripAt('10:20', buildSchedule([departure]), { ...arrival, terminal: '1' });
    expect(connections).toMatchObject([{ basis: 'route' }]);
  });
});

it('overlaps day 2 of a charter', () => {
  const charter = buildTrip({
    pickupAt: toInstant('08:00', '2027-01-14'),
    dropoffAt: toInstant('18:00', '2027-01-16'),
  });
  expect(checkTripAt('14:00', buildSchedule([charter]))).toMatchObject([{ kind: 'overlap' }]);
});

it('does not check an edited trip against its stored version', () => {
  expect(listTripConnections(buildSchedule([morningTrip]), { ...morningTrip, notes: 'edited' })).toEqual([]);
});

it('checks a trip against other unsaved trips', () => {
  const connections = listTripConnections(buildSchedule([]), buildTrip(), [morningTrip]);
  expect(connections).toMatchObject([{ kind: 'overlap' }]);
});

describe('badges', () => {
  const overlappingTrip = buildTrip({ pickupAt: toInstant('09:30') });

  it('marks both trips of a conflicting pair', () => {
    expect([...getDayConflicts([morningTrip, overlappingTrip]).values()]).toEqual(['overlap', 'overlap']);
  });

  it('marks neither trip once both are over', () => {
    expect(getDayConflicts([morningTrip, overlappingTrip], { now: toInstant('10:30') }).size).toBe(0);
  });
});

describe('listWorsenedConflicts', () => {
  it('omits a conflict that was already accepted', () => {
    expect(listWorsenedConflicts(checkTripAt('10:40'), checkTripAt('10:35'))).toEqual([]);
  });

  it('includes a conflict that became worse', () => {
    expect(listWorsenedConflicts(checkTripAt('10:40'), checkTripAt('09:00'))).toHaveLength(1);
  });
});
