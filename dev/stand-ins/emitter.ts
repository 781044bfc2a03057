import type { Unsubscribe } from '@/shared/device';

interface Emitter<Event> {
  emit(event: Event): void;
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** Holds events until there is a subscriber, as a phone holds the event that launched the app. */
export function createBufferedEmitter<Event>(): Emitter<Event> {
  const emitter = createEmitter<Event>();
  const bufferedEvents: Event[] = [];
  let subscriberCount = 0;
  return {
    emit: (event) => (subscriberCount > 0 ? emitter.emit(event) : void bufferedEvents.push(event)),
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      subscriberCount += 1;
      bufferedEvents.splice(0).forEach((event) => listener(event));
      return () => {
        subscriberCount -= 1;
        unsubscribe();
      };
    },
  };
}
