import { act, fireEvent, screen, within } from '@testing-library/react-native';

/** With `sheetTitle`, looks only inside that sheet. */
export async function pressButton(name: string | RegExp, sheetTitle?: string): Promise<void> {
  const scope = sheetTitle ? within(await screen.findByLabelText(sheetTitle)) : screen;
  const button = await scope.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
}

export async function typeText(label: string, text: string): Promise<void> {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}
