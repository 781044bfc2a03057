import { useSyncExternalStore } from 'react';
import { AppState, type NativeEventSubscription } from 'react-native';

import { type DayKey, toDayKey } from './day-key';
import { MINUTE_MS } from './units';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;
let appStateSubscription: NativeEventSubscription | undefined;

function scheduleTick(): void {
  clearTimeout(timer);
  timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
}

function handleTick(): void {
  scheduleTick();
  listeners.forEach((listener) => listener());
}

function subscribeToMinutes(listener: () => void): () => void {
  if (listeners.size === 0) {
    scheduleTick();
    // Timers are suspended in the background.
    appStateSubscription = AppState.addEventListener('change', handleTick);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearTimeout(timer);
    appStateSubscription?.remove();
  };
}

function getCurrentMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

function getCurrentDay(): DayKey {
  return toDayKey(Date.now());
}

/** The start of the current minute in epoch milliseconds. All callers share one timer. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToMinutes, getCurrentMinute);
}

/** The current day; re-renders only at midnight. */
export function useToday(): DayKey {
  return useSyncExternalStore(subscribeToMinutes, getCurrentDay);
}
