import { buildPassenger } from '@test/builders/customers';
import { buildTrip, toInstant } from '@test/builders/trip';
import { createFakeKeyValueStore } from '@test/fakes/key-value-store';
import { createFakeRecordStore } from '@test/fakes/record-store';

import { passengerCollection } from '@/entities/passenger';
import { tripCollection } from '@/entities/trip';
import { saveTrips } from '@/features/save-trip';
import { createLocalStore } from '@/shared/storage';

import { collections } from './collections';

const PHONE = '+886912345678';

/** A store just after launch, before its history has loaded. */
async function launchStore() {
  const options = {
    accountId: 'account',
    collections,
    recordStore: createFakeRecordStore(),
    keyValueStore: createFakeKeyValueStore(),
    getCurrentTime: () => toInstant('07:00'),
  };
  const passengers = [
    buildPassenger({ id: 'merged', mergedIntoId: 'recent' }),
    buildPassenger({ id: 'recent' }),
    buildPassenger({ id: 'former', phone: PHONE }),
  ];
  const previousLaunch = await createLocalStore(options);
  await previousLaunch.applyPull(
    [
      { collection: 'trips', record: { ...buildTrip({ passengerId: 'merged' }) } },
      ...passengers.map((passenger) => ({ collection: 'passengers' as const, record: { ...passenger } })),
    ],
    {},
  );
  return createLocalStore(options);
}

it('loads only the passengers of recent trips at launch, following merges', async () => {
  const store = await launchStore();
  expect([...store.getRecords(passengerCollection).keys()]).toEqual(['merged', 'recent']);
});

it('links an order saved right after launch to a former passenger with its phone', async () => {
  const store = await launchStore();
  await saveTrips(store, () => 'new-passenger', [{ tripId: 'new', fields: { passengerPhone: PHONE } }]);
  expect(store.getRecords(tripCollection).get('new')?.passengerId).toBe('former');
});
