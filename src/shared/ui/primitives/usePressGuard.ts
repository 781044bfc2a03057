import { useRef, useState } from 'react';

/** A handler that returns a promise blocks further presses until the promise settles. */
export type PressHandler = () => unknown;

export function usePressGuard(onPress: PressHandler | undefined): {
  handlePress: () => void;
  isPending: boolean;
} {
  // The ref blocks a second press that arrives before the state has rendered.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function handlePress(): void {
    if (isPendingRef.current) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    updatePending(true);
    void result.finally(() => updatePending(false));
  }

  return { handlePress, isPending };
}
