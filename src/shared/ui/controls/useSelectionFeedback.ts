import { useDeviceServices } from '@/shared/device';

/** Wraps a change handler so that it also plays the selection haptic. */
export function useSelectionFeedback<Value>(onChange: (value: Value) => void): (value: Value) => void {
  const { haptics } = useDeviceServices();
  return (value) => {
    haptics.play('selection');
    onChange(value);
  };
}
