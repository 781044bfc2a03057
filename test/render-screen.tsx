import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { act, configure, render, screen } from '@testing-library/react-native';

import { AppProviders } from '@/app/AppProviders';
import { collections } from '@/app/collections';
import { RootNavigator } from '@/app/navigation/RootNavigator';
import type { StackRoutes, TabRoutes } from '@/app/navigation/routes';
import { passengerCollection, type Passenger } from '@/entities/passenger';
import { Session } from '@/entities/session';
import { createSettingsChange, type Settings } from '@/entities/settings';
import { sourceCollection, type Source } from '@/entities/source';
import { createTripChange, type Trip } from '@/entities/trip';
import * as backoff from '@/features/sync/model/backoff';
import { DAY_MS } from '@/shared/lib/time';
import { createChange, createLocalStore, useLocalStore, type LocalStore } from '@/shared/storage';

import { createFakeServices, type FakeServices } from './fakes';

// Opening an account takes longer than the default second on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

/** The tab navigator updates its state 32 ms after it mounts. */
const TAB_TRANSITION_MS = 60;

type StackRoute = {
  [Name in keyof StackRoutes]: { name: Name; params?: StackRoutes[Name] };
}[keyof StackRoutes];

interface ScreenSetup {
  trips?: Trip[];
  passengers?: (Partial<Passenger> & { id: string })[];
  sources?: (Partial<Source> & { id: string })[];
  settings?: Partial<Settings>;
  /** Runs before the first render, for phone-only records such as captures and routes. */
  prepareStore?: (store: LocalStore) => Promise<void>;
  services?: FakeServices;
}

async function seedAccount(services: FakeServices, setup: ScreenSetup): Promise<void> {
  const accountId = randomUUID();
  await new Session(services).signIn({ token: 'test-token', accountId, email: 'test@example.com' });
  const recordStore = await services.openRecordStore(accountId);
  const store = await createLocalStore({
    accountId,
    collections,
    recordStore,
    keyValueStore: services.keyValueStore,
  });
  await store.commit([
    createSettingsChange(accountId, { currency: 'TWD', ...setup.settings }),
    ...(setup.trips ?? []).map(({ id, createdAt, updatedAt, ...fields }) => createTripChange(id, fields)),
    ...(setup.passengers ?? []).map(({ id, ...fields }) => createChange(passengerCollection, id, fields)),
    ...(setup.sources ?? []).map(({ id, ...fields }) => createChange(sourceCollection, id, fields)),
  ]);
  await setup.prepareStore?.(store);
  await store.close();
}

/**
 * Renders a tab or a pushed screen in the real navigator of a signed-in account. The API is offline unless
 * the test calls `mockApi`, and a failed sync is not retried on a timer.
 */
export async function renderScreen(route: keyof TabRoutes | StackRoute, setup: ScreenSetup = {}) {
  const services = setup.services ?? createFakeServices();
  await seedAccount(services, setup);
  services.crashReporting.captureError = console.error;
  // In a slow test, the retry timer would update the sync status outside act().
  jest.spyOn(backoff, 'getRetryDelayMs').mockReturnValue(DAY_MS);
  const routes =
    typeof route === 'string' ? [{ name: 'Tabs', params: { screen: route } }] : [{ name: 'Tabs' }, route];
  const onStoreOpened = jest.fn<void, [LocalStore]>();

  function StoreProbe() {
    onStoreOpened(useLocalStore());
    return null;
  }

  render(
    <AppProviders services={services} apiUrl="https://api.example.com">
      <StoreProbe />
      <RootNavigator initialState={{ routes }} />
    </AppProviders>,
  );
  await screen.findAllByRole('tab', { includeHiddenElements: true });
  await act(() => delay(TAB_TRANSITION_MS));
  return { services, store: onStoreOpened.mock.lastCall![0] };
}

/** Starts a fake clock at `instant` that advances with real time. */
export function setCurrentTime(instant: number): void {
  jest.useFakeTimers({ now: instant, advanceTimers: true });
}
