import { renderScreen } from '@test/render-screen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { passengerCollection } from '@/entities/passenger';

const CHEN = { id: 'chen', name: 'Mr Chen', phone: '+886912345678', notes: 'Front seat' };
const NEW_ROUTE = { name: 'PassengerEditor', params: {} } as const;

it('adds a passenger and opens their page', async () => {
  await renderScreen(NEW_ROUTE);
  fireEvent.changeText(screen.getByLabelText('Name'), '王小明');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByRole('heading', { name: '王小明' })).toBeOnTheScreen();
});

it('requires a name or a phone number', async () => {
  await renderScreen(NEW_ROUTE);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('Enter a name or a phone number.')).toBeOnTheScreen();
});

it.each([
  ['0912', /Check the number/],
  ['０９１２ ３４５ ６７８', /already belongs to “Mr Chen”/],
])('rejects the phone number %s', async (phone, message) => {
  await renderScreen(NEW_ROUTE, { passengers: [CHEN] });
  fireEvent.changeText(screen.getByLabelText('Phone'), phone);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

it('keeps both notes and both phone numbers in a merge', async () => {
  const duplicate = { id: 'duplicate', name: 'Chen', phone: '+886987654321', notes: 'Needs a receipt' };
  const { store } = await renderScreen(
    { name: 'PassengerEditor', params: { passengerId: duplicate.id } },
    { passengers: [CHEN, duplicate] },
  );
  fireEvent.press(screen.getByRole('button', { name: /Merge into another passenger/ }));
  fireEvent.press(screen.getByRole('radio', { name: /Mr Chen/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Merge' }));
  await waitFor(() =>
    expect(store.getRecords(passengerCollection).get(CHEN.id)).toMatchObject({
      ...CHEN,
      notes: 'Front seat\nNeeds a receipt\n0987 654 321',
    }),
  );
});
