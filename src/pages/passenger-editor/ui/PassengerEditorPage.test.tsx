import { renderScreen } from '@test/render-screen';
import { pressButton, typeText } from '@test/user-actions';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { passengerCollection } from '@/entities/passenger';

const CHEN = { id: 'chen', name: 'Mr Chen', phone: '+886912345678', notes: 'Front seat' };
const DUPLICATE = { id: 'duplicate', name: 'Chen', phone: '+886987654321', notes: 'Needs a receipt' };
const NEW_ROUTE = { name: 'PassengerEditor', params: {} } as const;

async function renderDuplicateEditor() {
  const { store } = await renderScreen(
    { name: 'PassengerEditor', params: { passengerId: DUPLICATE.id } },
    { passengers: [CHEN, DUPLICATE] },
  );
  return { getChen: () => store.getRecords(passengerCollection).get(CHEN.id) };
}

async function mergeIntoChen(): Promise<void> {
  await pressButton(/Merge into another passenger/);
  fireEvent.press(await screen.findByRole('radio', { name: /Mr Chen/ }));
  await pressButton('Merge');
}

it('adds a passenger and opens their page', async () => {
  await renderScreen(NEW_ROUTE);
  await typeText('Name', '王小明');
  await pressButton('Save');
  expect(await screen.findByRole('heading', { name: '王小明' })).toBeOnTheScreen();
});

it('requires a name or a phone number', async () => {
  await renderScreen(NEW_ROUTE);
  await pressButton('Save');
  expect(await screen.findByText('Enter a name or a phone number.')).toBeOnTheScreen();
});

it.each([
  ['0912', /Check the number/],
  ['０９１２ ３４５ ６７８', /already belongs to “Mr Chen”/],
])('rejects the phone number %s', async (phone, message) => {
  await renderScreen(NEW_ROUTE, { passengers: [CHEN] });
  await typeText('Phone', phone);
  await pressButton('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

it('opens the passenger who already has the typed phone number', async () => {
  await renderScreen(NEW_ROUTE, { passengers: [CHEN] });
  await typeText('Phone', '0912345678');
  await pressButton('Open “Mr Chen”');
  expect(await screen.findByRole('heading', { name: 'Mr Chen' })).toBeOnTheScreen();
});

it('asks before opening the existing passenger discards a typed note', async () => {
  await renderScreen(NEW_ROUTE, { passengers: [CHEN] });
  await typeText('Phone', '0912345678');
  await typeText('Notes', 'Wheelchair');
  await pressButton('Open “Mr Chen”');
  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

it('keeps both notes and both phone numbers in a merge', async () => {
  const { getChen } = await renderDuplicateEditor();
  await mergeIntoChen();
  await waitFor(() =>
    expect(getChen()).toMatchObject({ ...CHEN, notes: 'Front seat\nNeeds a receipt\n0987 654 321' }),
  );
});

it('keeps an unsaved note in a merge', async () => {
  const { getChen } = await renderDuplicateEditor();
  await typeText('Notes', 'Wheelchair');
  await mergeIntoChen();
  await waitFor(() => expect(getChen()?.notes).toContain('Wheelchair'));
});

it('reports an invalid unsaved phone number instead of merging', async () => {
  await renderDuplicateEditor();
  await typeText('Phone', '0912');
  await pressButton(/Merge into another passenger/);
  expect(await screen.findByRole('alert')).toHaveTextContent(/Check the number/);
});
