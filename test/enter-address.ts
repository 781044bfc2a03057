import { fireEvent, screen } from '@testing-library/react-native';

/** Opens the address field named `label` and types `text` in its search. */
export function searchAddress(label: string, text: string): void {
  fireEvent.press(screen.getByRole('button', { name: label }));
  fireEvent.changeText(screen.getByLabelText('Address or place'), text);
}

/** Enters `text` as free text in the address field named `label`. */
export function enterAddress(label: string, text: string): void {
  searchAddress(label, text);
  fireEvent(screen.getByLabelText('Address or place'), 'submitEditing');
}
