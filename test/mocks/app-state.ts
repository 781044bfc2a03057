import { AppState, type AppStateStatus } from 'react-native';

/** Returns the function that emits an `AppState` change. */
export function mockAppState(): (state: AppStateStatus) => void {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  return (state) => listeners.forEach((listener) => listener(state));
}
