import { createFakeServices } from '@test/fakes';
import { renderScreen } from '@test/render-screen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { selectSettings } from '@/entities/settings';
import type { LocalStore } from '@/shared/storage';

const COST_FORM = { name: 'HomeAndCost', params: { isFirstRun: false } } as const;

function expectSettings(store: LocalStore, expected: object) {
  return waitFor(() => expect(selectSettings(store.state.getState())).toMatchObject(expected));
}

it('stores a longer buffer', async () => {
  const { store } = await renderScreen('Settings');
  fireEvent.press(screen.getByRole('button', { name: /Increase.*Buffer/ }));
  await expectSettings(store, { bufferMin: 25 });
});

it('accepts a currency code in any case and width', async () => {
  const { store } = await renderScreen('Settings');
  fireEvent.press(screen.getByRole('button', { name: /Currency/ }));
  fireEvent.changeText(await screen.findByLabelText('Another currency'), ' ｃｈｆ');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await expectSettings(store, { currency: 'CHF' });
});

it('switches the language', async () => {
  await renderScreen('Settings');
  fireEvent.press(screen.getByRole('button', { name: /Language/ }));
  fireEvent.press(await screen.findByRole('radio', { name: '繁體中文' }));
  expect(await screen.findByRole('heading', { name: '設定' })).toBeOnTheScreen();
});

it('shows a banner when notifications are denied', async () => {
  const services = createFakeServices();
  services.device.permissions.notifications = 'denied';
  await renderScreen('Settings', { services });
  expect(await screen.findByText('Reminders are off')).toBeOnTheScreen();
});

it('stores the cost per km', async () => {
  const { store } = await renderScreen(COST_FORM);
  fireEvent.changeText(screen.getByLabelText('Cost per km'), '４.５');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await expectSettings(store, { costPerKm: 450 });
});

it('rejects a negative cost per km at the field', async () => {
  await renderScreen(COST_FORM);
  fireEvent.changeText(screen.getByLabelText('Cost per km'), '-3');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('Enter an amount, such as 5 or 4.50')).toBeOnTheScreen();
});
