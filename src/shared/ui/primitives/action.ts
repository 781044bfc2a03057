import type { PressHandler } from './usePressGuard';

export interface Action {
  label: string;
  onPress: PressHandler;
}
