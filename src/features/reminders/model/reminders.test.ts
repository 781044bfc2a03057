import { buildTrip, toInstant } from '@test/builders/trip';
import { createFakeServices } from '@test/fakes';
import { renderScreen, setCurrentTime } from '@test/render-screen';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createSettingsChange } from '@/entities/settings';
import { createTripChange, tripCollection, type Trip } from '@/entities/trip';
import { HOUR_MS } from '@/shared/lib/time';

const trip = buildTrip({ pickupAt: toInstant('10:00'), flightNo: 'BR198' });

beforeEach(() => setCurrentTime(toInstant('07:00')));

async function startApp(trips: Trip[], services = createFakeServices()) {
  const { store } = await renderScreen('Today', { trips, services });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  const listScheduled = () => services.notifications.listScheduled();
  const expectFireTimes = (times: string[]) =>
    waitFor(async () =>
      expect((await listScheduled()).map(({ fireAtMs }) => fireAtMs)).toEqual(
        times.map((time) => toInstant(time)),
      ),
    );
  return { store, services, listScheduled, expectFireTimes };
}

it('reminds the driver an hour before a confirmed trip', async () => {
  const { listScheduled } = await startApp([trip]);
  expect(await listScheduled()).toMatchObject([
    {
      fireAtMs: toInstant('09:00'),
      title: 'Pick-up at 10:00, in 1 h',
      body: 'Banqiao → Taoyuan Airport · BR198',
    },
  ]);
});

it.each([
  ['pending', 'undetermined'],
  ['confirmed', 'granted'],
] as const)('asks for permission only when it matters: a %s trip leaves it %s', async (status, expected) => {
  const services = createFakeServices();
  services.device.permissions.notifications = 'undetermined';
  await startApp([{ ...trip, status }], services);
  expect(await services.notifications.getPermission()).toBe(expected);
});

it('moves the reminder with the pick-up time', async () => {
  const { store, expectFireTimes } = await startApp([trip]);
  await act(() => store.commit([createTripChange(trip.id, { pickupAt: toInstant('11:30') })]));
  await expectFireTimes(['10:30']);
});

it('moves the reminder with the lead time', async () => {
  const { store, expectFireTimes } = await startApp([trip]);
  await act(() => store.commit([createSettingsChange(store.accountId, { reminderMin: 30 })]));
  await expectFireTimes(['09:30']);
});

it('cancels the reminder of a cancelled trip', async () => {
  const { store, expectFireTimes } = await startApp([trip]);
  await act(() => store.commit([createTripChange(trip.id, { status: 'cancelled' })]));
  await expectFireTimes([]);
});

it('cancels the reminder of a deleted trip', async () => {
  const { store, expectFireTimes } = await startApp([trip]);
  await act(() => store.commitDeletion(tripCollection, trip.id));
  await expectFireTimes([]);
});

it('does not deliver a reminder twice', async () => {
  const { store, services } = await startApp([trip]);
  jest.setSystemTime(toInstant('09:05'));
  await act(() => store.commit([createTripChange(trip.id, { notes: 'Gate 2' })]));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(services.device.getDeliveredNotifications()).toHaveLength(1);
});

it('schedules nothing when notifications are denied', async () => {
  const services = createFakeServices();
  services.device.permissions.notifications = 'denied';
  const { listScheduled } = await startApp([trip], services);
  expect(await listScheduled()).toEqual([]);
});

it('schedules the nearest 60 of 200 confirmed trips', async () => {
  const trips = Array.from({ length: 200 }, (_, index) =>
    buildTrip({ pickupAt: toInstant('10:00') + index * 6 * HOUR_MS }),
  );
  const { listScheduled } = await startApp([...trips].reverse());
  expect((await listScheduled()).map(({ tripId }) => tripId)).toEqual(trips.slice(0, 60).map(({ id }) => id));
});

it('schedules no further reminder once the account is closed', async () => {
  const services = createFakeServices();
  let finishScheduling = () => {};
  const schedule = jest
    .spyOn(services.notifications, 'schedule')
    .mockImplementation(() => new Promise((resolve) => (finishScheduling = resolve)));
  await startApp([trip, buildTrip({ pickupAt: toInstant('15:00') })], services);
  screen.unmount();
  await act(async () => finishScheduling());
  expect(schedule).toHaveBeenCalledTimes(1);
});
