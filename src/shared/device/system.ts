export type Unsubscribe = () => void;

/** Every method rejects on a storage error; `null` only ever means that the key is absent. */
export interface SecureStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface KeyValueStore extends SecureStore {
  /** The keys that start with `prefix`, in code unit order. */
  listKeys(prefix: string): Promise<string[]>;
  /** The values of `keys`, in the order of `keys`. */
  multiGet(keys: readonly string[]): Promise<(string | null)[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Network {
  /** Calls `listener` on each change. It may also be called with an unchanged value. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type AppVisibility = 'foreground' | 'background';

export interface AppLifecycle {
  subscribe(listener: (visibility: AppVisibility) => void): Unsubscribe;
}

/** 0 is Sunday, as in `Date.getDay` and date-fns. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export interface DeviceLocale {
  /** BCP 47, such as `zh-Hant-TW`. */
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
  weekStartsOn: Weekday;
  /** IANA name, such as `Asia/Taipei`. */
  timeZone: string;
}

export type HapticFeedback = 'selection' | 'success' | 'warning' | 'error';

export interface Haptics {
  play(feedback: HapticFeedback): void;
}

export interface Screen {
  /** Keeps the display on until the returned function is called. */
  keepAwake(): Unsubscribe;
  lockOrientation(orientation: 'portrait' | 'landscape'): Promise<void>;
  hideSplash(): void;
}

export interface CrashReporting {
  /** Reports the type and stack of `error`, never its message. */
  captureError(error: unknown): void;
}
