import { TextInput } from 'react-native';

/** @gorhom/bottom-sheet calls this React Native method on blur, and react-native-web lacks it. */
export function installTextInputState(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
}
