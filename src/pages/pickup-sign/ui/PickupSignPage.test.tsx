import { toInstant } from '@test/builders/trip';
import { setCurrentTime } from '@test/render-screen';
import { openTripDetail } from '@test/trip-detail';
import { pressButton } from '@test/user-actions';
import { screen } from '@testing-library/react-native';

import type { TripFields } from '@/entities/trip';

async function openSign(fields?: Partial<TripFields>) {
  const { services } = await openTripDetail(fields);
  await pressButton('Show sign');
  return services.device;
}

beforeEach(() => setCurrentTime(toInstant('07:48')));

it('shows the sign text', async () => {
  await openSign({ signText: 'ACME Corp' });
  expect(screen.getByRole('heading', { name: 'ACME Corp' })).toBeOnTheScreen();
});

it("defaults to the passenger's name", async () => {
  await openSign();
  expect(screen.getByRole('heading', { name: 'Ms Okafor' })).toBeOnTheScreen();
});

it('asks for a name when there is nothing to show', async () => {
  await openSign({ passengerId: null });
  expect(screen.getByText('Nothing to show yet')).toBeOnTheScreen();
});

it('keeps the display awake in landscape', async () => {
  expect(await openSign()).toMatchObject({ orientation: 'landscape', isKeptAwake: true });
});

it('restores the display on leaving', async () => {
  const device = await openSign();
  await pressButton('Close');
  expect(device).toMatchObject({ orientation: 'portrait', isKeptAwake: false });
});
