import { buildTrip, toInstant } from '@test/builders/trip';

import type { ParsedOrder } from '@/entities/capture';
import type { Passenger } from '@/entities/passenger';
import { createTripIndex, type Trip } from '@/entities/trip';

import { findDuplicateTrip } from './find-duplicate';
import { findTargetTrips, listPossibleTrips } from './find-target-trips';
import { isSameName, type MatchContext } from './identity';

const DAY = '2027-01-15';
const PASSENGERS = [
  { id: 'wang', name: '王美玲', phone: '+886912345678', mergedIntoId: null },
  { id: 'chen', name: 'David Chen', phone: '+886922333444', mergedIntoId: null },
] as Passenger[];

function buildContext(trips: Trip[]): MatchContext {
  return {
    index: createTripIndex(trips),
    passengers: new Map(PASSENGERS.map((passenger) => [passenger.id, passenger])),
  };
}

function findTargets(matchFields: ParsedOrder['matchFields'], trips: Trip[]) {
  return findTargetTrips(matchFields, toInstant('06:00'), buildContext(trips));
}

it.each([
  ['王小姐', '王美玲', true],
  ['Mr. CHEN', 'David Chen', true],
  ['ＤＡＶＩＤ　Ｃｈｅｎ', 'Chen, David', true],
  ['王先生', '王小姐', false],
  ['Mr Chen', 'Mrs Chen', false],
  ['王美玲', '王大明', false],
  ['Mr Chen', 'David Cheng', false],
])('compares the names %s and %s as %s', (first, second, expected) => {
  expect(isSameName(first, second)).toBe(expected);
});

describe('findTargetTrips', () => {
  const wangTrip = buildTrip({ passengerId: 'wang', flightNo: 'CI5' });
  const chenTrip = buildTrip({ passengerId: 'chen', pickupAt: toInstant('14:00') });

  it.each<ParsedOrder['matchFields']>([
    { passengerName: '王小姐' },
    { passengerPhone: '+886912345678' },
    { flightNo: 'CI0005', pickupDate: DAY },
    { pickupAt: toInstant('08:00') },
  ])('matches by %j', (matchFields) => {
    expect(findTargets(matchFields, [wangTrip, chenTrip]).match).toBe(wangTrip);
  });

  it('asks when two trips agree equally', () => {
    const laterTrip = buildTrip({ passengerId: 'wang', pickupAt: toInstant('08:00', '2027-01-20') });
    expect(findTargets({ passengerName: '王小姐' }, [wangTrip, laterTrip])).toEqual({
      candidates: [wangTrip, laterTrip],
      match: undefined,
    });
  });

  it('asks when the only trip of the day does not confirm the named passenger', () => {
    const trip = buildTrip();
    expect(findTargets({ passengerName: '王小姐', pickupDate: DAY }, [trip])).toEqual({
      candidates: [trip],
      match: undefined,
    });
  });

  it('never offers another passenger’s trip', () => {
    expect(findTargets({ passengerName: 'Ms Lin', pickupDate: DAY }, [chenTrip]).candidates).toEqual([]);
  });

  it('never offers a completed trip', () => {
    expect(findTargets({ flightNo: 'CI5' }, [{ ...wangTrip, status: 'completed' }]).candidates).toEqual([]);
  });

  it('finds a pick-up on the eve of the named flight day', () => {
    const trip = buildTrip({ pickupAt: toInstant('23:30'), flightAt: toInstant('02:30', '2027-01-16') });
    expect(findTargets({ pickupDate: '2027-01-16' }, [trip]).match).toBe(trip);
  });
});

describe('listPossibleTrips', () => {
  const listTrips = (matchFields: ParsedOrder['matchFields'], trips: Trip[]) =>
    listPossibleTrips(matchFields, toInstant('06:00'), createTripIndex(trips));

  it('leaves out a trip that was over when the message arrived', () => {
    const comingTrip = buildTrip();
    expect(listTrips({}, [buildTrip({ pickupAt: toInstant('03:00') }), comingTrip])).toEqual([comingTrip]);
  });

  it('offers another passenger’s trip, since the name may have been misread', () => {
    const trip = buildTrip({ passengerId: 'chen' });
    expect(listTrips({ passengerName: 'Ms Lin', pickupDate: DAY }, [trip])).toEqual([trip]);
  });

  it('keeps to the day that the message names', () => {
    expect(listTrips({ pickupDate: '2027-01-20' }, [buildTrip()])).toEqual([]);
  });
});

describe('findDuplicateTrip', () => {
  const order = { pickupAt: toInstant('08:00'), originText: 'BANQIAO', destText: 'Taoyuan  Airport' };

  it('finds a trip with the same time and route', () => {
    const trip = buildTrip();
    expect(findDuplicateTrip(order, buildContext([trip]))).toBe(trip);
  });

  it('finds a corrected trip by its message', () => {
    const trip = buildTrip({ pickupAt: toInstant('08:30'), orderText: '15/1 08:00 Banqiao' });
    expect(findDuplicateTrip({ ...order, orderText: '15/1 08:00 Banqiao' }, buildContext([trip]))).toBe(trip);
  });

  it('accepts the return leg of a saved message as new', () => {
    const returnLeg = { pickupAt: toInstant('18:00'), originText: 'Taoyuan Airport', orderText: 'both ways' };
    expect(
      findDuplicateTrip(returnLeg, buildContext([buildTrip({ orderText: 'both ways' })])),
    ).toBeUndefined();
  });

  it('accepts another passenger at the same time as new', () => {
    const context = buildContext([buildTrip({ passengerId: 'chen' })]);
    expect(findDuplicateTrip({ ...order, passengerName: 'Ms Lin' }, context)).toBeUndefined();
  });

  it('accepts the rebooking of a cancelled trip as new', () => {
    expect(findDuplicateTrip(order, buildContext([buildTrip({ status: 'cancelled' })]))).toBeUndefined();
  });
});
