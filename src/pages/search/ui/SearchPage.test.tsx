import { buildTrip, toInstant } from '@test/builders/trip';
import { renderScreen, setCurrentTime } from '@test/render-screen';
import { fireEvent, screen } from '@testing-library/react-native';

const trips = [
  buildTrip({
    status: 'completed',
    flightNo: 'CI100',
    notes: 'The passenger asked twice for a printed receipt',
  }),
  buildTrip({ flightNo: 'BR198', sourceType: 'referral', childSeats: 2 }),
];

async function searchFor(query: string) {
  await renderScreen({ name: 'Search' }, { trips });
  await screen.findByText('Work history · 2 trips');
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

it('explains an empty history', async () => {
  await renderScreen({ name: 'Search' });
  expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
});

it('narrows the list while typing', async () => {
  await searchFor('ci 1');
  expect(screen.getByText('1 trip found')).toBeOnTheScreen();
});

it('shows the part of the notes that matches', async () => {
  await searchFor('receipt');
  expect(screen.getByText(/^….*a printed receipt$/)).toBeOnTheScreen();
});

it('shows the child seats of a trip that is found by them', async () => {
  await searchFor('child seat');
  expect(screen.getByText('Child seats × 2')).toBeOnTheScreen();
});

it('says when nothing matches', async () => {
  await searchFor('JL99');
  expect(screen.getByText('No trips found')).toBeOnTheScreen();
});

it('filters by status', async () => {
  await searchFor('');
  fireEvent.press(screen.getByRole('button', { name: 'Status' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Completed' }));
  expect(await screen.findByText('1 trip found')).toBeOnTheScreen();
});

it('filters trips without a named source by their source type', async () => {
  await searchFor('');
  fireEvent.press(screen.getByRole('button', { name: 'Source' }));
  fireEvent.press(await screen.findByRole('radio', { name: /Peer referral/ }));
  expect(await screen.findByText('1 trip found')).toBeOnTheScreen();
});

it('filters by a recent month', async () => {
  setCurrentTime(toInstant('07:48'));
  await searchFor('');
  fireEvent.press(screen.getByRole('button', { name: 'Dates' }));
  fireEvent.press(await screen.findByText('December 2026'));
  expect(await screen.findByText('No trips found', { includeHiddenElements: true })).toBeOnTheScreen();
});
