import { clsx } from 'clsx';
import { Pressable as NativePressable, type PressableProps as NativePressableProps } from 'react-native';

import { type PressHandler, usePressGuard } from './usePressGuard';

export interface PressableProps extends Omit<NativePressableProps, 'onPress'> {
  onPress?: PressHandler;
}

/** The base of every control: a button role, pressed feedback and the double-tap guard. */
export function Pressable({ onPress, className, ...props }: PressableProps) {
  const { handlePress } = usePressGuard(onPress);
  return (
    <NativePressable
      role="button"
      {...props}
      onPress={handlePress}
      className={clsx('active:opacity-60', className)}
    />
  );
}
