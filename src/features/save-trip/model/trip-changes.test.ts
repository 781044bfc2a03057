import { buildTrip } from '@test/builders/trip';
import fc from 'fast-check';

import { passengerCollection, type Passenger } from '@/entities/passenger';
import { sourceCollection, type Source } from '@/entities/source';
import type { Trip, TripInput } from '@/entities/trip';

import { buildTripChanges, type TripEdit } from './trip-changes';

const CHEN_PHONE = '+886912345678';
const WANG_PHONE = '+886922333444';
const PASSENGERS = [
  { ...passengerCollection.defaults, id: 'chen', name: 'Mr Chen', phone: CHEN_PHONE },
  { ...passengerCollection.defaults, id: 'wang', name: 'Ms Wang', phone: WANG_PHONE },
] as Passenger[];
const SOURCES = [
  {
    ...sourceCollection.defaults,
    id: 'sunrise',
    name: 'Sunrise Travel',
    type: 'agency',
    payer: 'source',
    commissionPercent: 10,
  },
] as Source[];
const ONLY_TRIP = [buildTrip({ id: 'trip', passengerId: 'chen' })];
const TWO_TRIPS = [...ONLY_TRIP, buildTrip({ passengerId: 'chen' })];

function indexById<T extends { id: string }>(records: T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

function saveBatch(edits: TripEdit[], trips: Trip[] = [], isHistoryLoaded = true) {
  let idCount = 0;
  const changes = buildTripChanges(edits, {
    trips: indexById(trips),
    passengers: indexById(PASSENGERS),
    sources: indexById(SOURCES),
    isHistoryLoaded,
    createId: () => `new-${++idCount}`,
  });
  const listChanges = (name: string): Record<string, unknown>[] =>
    changes.filter(({ collection }) => collection.name === name).map(({ id, fields }) => ({ id, ...fields }));
  return {
    trips: listChanges('trips'),
    passengers: listChanges('passengers'),
    sources: listChanges('sources'),
  };
}

function saveTrip(fields: Partial<TripInput>, trips?: Trip[], isHistoryLoaded?: boolean) {
  return saveBatch([{ tripId: 'trip', fields }], trips, isHistoryLoaded);
}

it('writes only the given fields of a stored trip', () => {
  expect(saveTrip({ notes: 'Gate 3' }, ONLY_TRIP)).toEqual({
    trips: [{ id: 'trip', notes: 'Gate 3' }],
    passengers: [],
    sources: [],
  });
});

describe('passenger', () => {
  it('is matched by phone', () => {
    expect(saveTrip({ passengerPhone: CHEN_PHONE })).toMatchObject({
      trips: [{ passengerId: 'chen' }],
      passengers: [],
    });
  });

  it('is never matched by name alone', () => {
    expect(saveTrip({ passengerName: 'Mr Chen' }).trips).toMatchObject([{ passengerId: 'new-1' }]);
  });

  it('keeps their name when their number books for someone else, who goes on the sign', () => {
    expect(saveTrip({ passengerName: 'Dr Lee', passengerPhone: CHEN_PHONE })).toMatchObject({
      trips: [{ passengerId: 'chen', signText: 'Dr Lee' }],
      passengers: [],
    });
  });

  it('is corrected in place when this is their only trip', () => {
    expect(saveTrip({ passengerName: 'Mr Cheng' }, ONLY_TRIP).passengers).toMatchObject([
      { id: 'chen', name: 'Mr Cheng' },
    ]);
  });

  it('is replaced when both name and phone change', () => {
    const { passengers } = saveTrip({ passengerName: 'Dr Lee', passengerPhone: '+886933000111' }, ONLY_TRIP);
    expect(passengers).toMatchObject([{ id: 'new-1' }]);
  });

  it('is not changed while older trips are still loading', () => {
    expect(saveTrip({ passengerName: 'Mr Cheng' }, ONLY_TRIP, false).passengers).toEqual([]);
  });

  it('does not leave their name on the sign of the passenger who replaces them', () => {
    expect(saveTrip({ passengerPhone: WANG_PHONE }, ONLY_TRIP).trips).toEqual([
      { id: 'trip', passengerId: 'wang' },
    ]);
  });

  it('is unlinked when both fields are cleared', () => {
    const { trips } = saveTrip({ passengerName: null, passengerPhone: null }, ONLY_TRIP);
    expect(trips).toEqual([{ id: 'trip', passengerId: null }]);
  });

  it('keeps name and phone through any edit if they have another trip', () => {
    const contact = fc.record(
      {
        passengerName: fc.constantFrom(null, 'Mr Chen', 'Ms Wang', 'Dr Lee'),
        passengerPhone: fc.constantFrom(null, CHEN_PHONE, WANG_PHONE, '+886933000111'),
      },
      { requiredKeys: [] },
    );
    fc.assert(
      fc.property(contact, (fields) => {
        for (const change of saveTrip(fields, TWO_TRIPS).passengers) {
          const stored = PASSENGERS.find(({ id }) => id === change.id);
          if (stored) expect(stored).toMatchObject(change);
        }
      }),
      { seed: 1 },
    );
  });
});

describe('source', () => {
  it('is matched whatever its spacing, case and width', () => {
    expect(saveTrip({ sourceName: 'ｓｕｎｒｉｓｅtravel' })).toMatchObject({
      trips: [{ sourceId: 'sunrise' }],
      sources: [],
    });
  });

  it('fills its terms', () => {
    expect(saveTrip({ sourceId: 'sunrise', fare: 120_000 }).trips).toMatchObject([
      { sourceType: 'agency', passengerPayableAmount: 0, commissionAmount: 12_000 },
    ]);
  });

  it('leaves a term that was cleared', () => {
    const { trips } = saveTrip({ sourceId: 'sunrise', fare: 120_000, commissionAmount: null });
    expect(trips).toMatchObject([{ commissionAmount: null }]);
  });

  it('does not apply its terms again to a trip that it already has', () => {
    const { trips } = saveTrip({ sourceId: 'sunrise' }, [
      buildTrip({ id: 'trip', sourceId: 'sunrise', fare: 100 }),
    ]);
    expect(trips[0]).not.toHaveProperty('commissionAmount');
  });
});

it('creates one passenger and one source for a batch that repeats them', () => {
  const fields = { passengerName: 'Dr Lee', passengerPhone: '+886933000111', sourceName: 'North Fleet' };
  const changes = saveBatch([
    { tripId: 'first', fields },
    { tripId: 'second', fields: { ...fields, sourceName: 'north fleet' } },
  ]);
  expect([changes.passengers.length, changes.sources.length]).toEqual([1, 1]);
});
