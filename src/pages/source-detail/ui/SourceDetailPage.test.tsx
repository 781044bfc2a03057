import { AGENCY, buildAgencyTrip } from '@test/builders/source-trips';
import { toInstant } from '@test/builders/trip';
import { renderScreen, setCurrentTime } from '@test/render-screen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { sourceCollection } from '@/entities/source';

const ROUTE = { name: 'SourceDetail', params: { sourceId: AGENCY.id } } as const;
const DECEMBER_TRIP = buildAgencyTrip('2026-12-20', {
  fare: 2000_00,
  commissionAmount: 200_00,
  actualKm: 60,
});
const JANUARY_TRIP = buildAgencyTrip('2027-01-05', { fare: 1000_00 });

beforeEach(() => setCurrentTime(toInstant('07:48')));

it('shows the balance of all months', async () => {
  await renderScreen(ROUTE, { sources: [AGENCY], trips: [DECEMBER_TRIP, JANUARY_TRIP] });
  expect(screen.getByTestId('source-balance')).toHaveTextContent(/They owe youNT\$2,800/);
});

it('shows a debt to the source', async () => {
  await renderScreen(ROUTE, { sources: [AGENCY], trips: [{ ...DECEMBER_TRIP, amountPaid: 2000_00 }] });
  expect(screen.getByTestId('source-balance')).toHaveTextContent(/You owe themNT\$200/);
});

it('shows the totals of the previous month', async () => {
  const cancelledTrip = buildAgencyTrip('2026-12-21', { status: 'cancelled' });
  await renderScreen(ROUTE, { sources: [AGENCY], trips: [DECEMBER_TRIP, cancelledTrip, JANUARY_TRIP] });
  fireEvent.press(screen.getByRole('button', { name: 'Previous' }));
  expect(screen.getByTestId('month-stats')).toHaveTextContent('1Completed1,800NetNT$30Net per km1 cancelled');
});

it('includes the trips of a merged source', async () => {
  await renderScreen(ROUTE, {
    sources: [AGENCY, { id: 'merged', name: 'Sunrise', mergedIntoId: AGENCY.id }],
    trips: [{ ...JANUARY_TRIP, sourceId: 'merged' }],
  });
  expect(screen.getAllByTestId('ledger-row')).toHaveLength(1);
});

it('calls the dispatcher', async () => {
  const { services } = await renderScreen(ROUTE, { sources: [{ ...AGENCY, phone: '+886225550142' }] });
  fireEvent.press(screen.getByRole('button', { name: 'Call' }));
  await waitFor(() => expect(services.device.openedUrls).toEqual(['tel:+886225550142']));
});

it('explains a source that is deleted while it is open', async () => {
  const { store } = await renderScreen(ROUTE, { sources: [AGENCY] });
  await act(() => store.commitDeletion(sourceCollection, AGENCY.id));
  expect(screen.getByText('This customer was deleted')).toBeOnTheScreen();
});
