import { AGENCY, buildAgencyTrip } from '@test/builders/source-trips';
import { toInstant } from '@test/builders/trip';
import { renderScreen, setCurrentTime } from '@test/render-screen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Trip } from '@/entities/trip';

const TRIP = buildAgencyTrip('2027-01-05', { fare: 1000_00, originText: '=松山機場' });

function renderStatement(trips: Trip[]) {
  setCurrentTime(toInstant('07:48'));
  return renderScreen(
    { name: 'Statement', params: { sourceId: AGENCY.id, month: '2027-01-01' } },
    { sources: [AGENCY], trips },
  );
}

it('shares a CSV file whose text cannot run as a formula', async () => {
  const { services } = await renderStatement([TRIP]);
  fireEvent.press(screen.getByRole('button', { name: 'CSV file' }));
  await waitFor(() => expect(services.device.sharedFiles[0]?.content).toContain(`"'=松山機場"`));
});

it('reports a failed share', async () => {
  const { services } = await renderStatement([TRIP]);
  jest.spyOn(services.sharing, 'shareText').mockRejectedValue(new Error('no activity'));
  fireEvent.press(screen.getByRole('button', { name: 'Share as text' }));
  expect(await screen.findByText(/Couldn’t share the statement/)).toBeOnTheScreen();
});

it('warns of a past trip that is not completed', async () => {
  await renderStatement([{ ...TRIP, status: 'confirmed' }]);
  expect(screen.getByText(/1 earlier trip isn’t marked completed/)).toBeOnTheScreen();
});

it('cannot share an empty month', async () => {
  await renderStatement([]);
  expect(screen.getByRole('button', { name: 'Share as text' })).toBeDisabled();
});
