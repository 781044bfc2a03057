import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { renderUi } from '@test/render-ui';

import { Button, Sheet, showToast, useConfirm } from '..';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useConfirm', () => {
  function DeleteButton({ onAnswer }: { onAnswer: (isConfirmed: boolean) => void }) {
    const confirm = useConfirm();
    return (
      <Button
        label="Open"
        onPress={() => confirm({ title: 'Delete?', confirmLabel: 'Delete' }).then(onAnswer)}
      />
    );
  }

  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves %s to %s', async (name, expected) => {
    const onAnswer = jest.fn();
    renderUi(<DeleteButton onAnswer={onAnswer} />);
    fireEvent.press(screen.getByRole('button', { name: 'Open' }));
    await act(async () => fireEvent.press(screen.getByRole('button', { name })));
    expect(onAnswer).toHaveBeenCalledWith(expected);
  });
});

describe('Sheet', () => {
  it('shows its content once isOpen is true', () => {
    renderUi(<Sheet title="Conflicts" isOpen={false} onClose={jest.fn()} />);
    expect(screen.queryByText('Conflicts')).toBeNull();
    screen.rerender(<Sheet title="Conflicts" isOpen onClose={jest.fn()} />);
    expect(screen.getByText('Conflicts')).toBeOnTheScreen();
  });

  it('dismisses a toast when it opens', async () => {
    renderUi(<Sheet title="Conflicts" isOpen={false} onClose={jest.fn()} />);
    await act(async () => showToast({ message: 'Trip completed' }));
    await screen.findByText('Trip completed');
    screen.rerender(<Sheet title="Conflicts" isOpen onClose={jest.fn()} />);
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.queryByText('Trip completed')).toBeNull();
  });

  it('does not call onClose when its owner closes it', () => {
    const onClose = jest.fn();
    renderUi(<Sheet title="Conflicts" isOpen onClose={onClose} />);
    screen.rerender(<Sheet title="Conflicts" isOpen={false} onClose={onClose} />);
    expect(onClose).not.toHaveBeenCalled();
  });

  it('calls onClose when another screen is pushed', () => {
    const onClose = jest.fn();
    const Stack = createNativeStackNavigator();
    const navigationRef = createNavigationContainerRef();
    renderUi(
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator>
          <Stack.Screen name="Tabs">
            {() => <Sheet title="Conflicts" isOpen onClose={onClose} />}
          </Stack.Screen>
          <Stack.Screen name="Drafts">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>,
    );
    act(() => navigationRef.navigate('Drafts'));
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('showToast', () => {
  it('runs its action once, even on a double tap', () => {
    const undo = jest.fn();
    renderUi(<></>);
    act(() => showToast({ message: 'Trip deleted', action: { label: 'Undo', onPress: undo } }));
    const undoButton = screen.getByRole('button', { name: 'Undo' });
    fireEvent.press(undoButton);
    fireEvent.press(undoButton);
    expect(undo).toHaveBeenCalledTimes(1);
  });

  it('stays above the keyboard', () => {
    const keyboard = {
      isVisible: true,
      height: 300,
      duration: 0,
      timestamp: 0,
      target: 0,
      type: 'default',
      appearance: 'light',
    } as const;
    jest.mocked(useKeyboardState).mockImplementation((selector) => selector?.(keyboard));
    renderUi(<></>);
    act(() => showToast({ message: 'Could not save' }));
    const { bottom } = StyleSheet.flatten(screen.getByLabelText('Notifications').props.style);
    expect(bottom).toBeGreaterThan(keyboard.height);
  });

  it('closes after durationMs', async () => {
    renderUi(<></>);
    act(() => showToast({ message: 'Trip deleted', durationMs: 2000 }));
    await act(() => jest.advanceTimersByTimeAsync(2500));
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.queryByText('Trip deleted')).toBeNull();
  });
});
