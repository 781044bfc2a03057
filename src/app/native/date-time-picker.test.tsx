import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DateTimePickResult } from '@/shared/device';

import { createDateTimePicker } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ bottom: 34 }) }));

const VALUE = new Date(2027, 9, 15, 6, 30, 45);
const SELECTION = new Date(2027, 10, 2, 23, 5);
const getAndroidDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

function openPicker(mode: 'date' | 'time'): Promise<DateTimePickResult> {
  const { pick, Host } = createDateTimePicker();
  const result = pick({ mode, value: VALUE, title: 'Pick-up' });
  const colors = { background: 'white', text: 'black', accent: 'blue' };
  render(
    <Host confirmLabel="Done" cancelLabel="Cancel" languageTag="en" colorScheme="light" colors={colors} />,
  );
  return result;
}

function confirmSelection(): void {
  if (Platform.OS === 'android') return getAndroidDialog()?.onValueChange?.({} as never, SELECTION);
  act(() => screen.UNSAFE_getByProps({ themeVariant: 'light' }).props.onValueChange({}, SELECTION));
  fireEvent.press(screen.getByText('Done'));
}

function cancelSelection(): void {
  if (Platform.OS === 'android') return getAndroidDialog()?.onDismiss?.();
  fireEvent.press(screen.getByText('Cancel'));
}

it('keeps the time when a date is picked', async () => {
  const result = openPicker('date');
  confirmSelection();
  expect(await result).toEqual({ kind: 'picked', value: new Date(2027, 10, 2, 6, 30) });
});

it('keeps the date when a time is picked', async () => {
  const result = openPicker('time');
  confirmSelection();
  expect(await result).toEqual({ kind: 'picked', value: new Date(2027, 9, 15, 23, 5) });
});

it('reports a cancellation', async () => {
  const result = openPicker('date');
  cancelSelection();
  expect(await result).toEqual({ kind: 'cancelled' });
});
