import { useCallback } from 'react';

import { useDeviceServices } from '@/shared/device';
import { formatMoney } from '@/shared/lib/money';
import {
  createChange,
  defineCollection,
  selectRecords,
  useLocalState,
  type Change,
  type LocalState,
} from '@/shared/storage';

export interface Settings {
  /** Hundredths per kilometre. */
  costPerKm: number | null;
  bufferMin: number;
  /** ISO 4217; null means the device's currency. */
  currency: string | null;
  homeText: string | null;
  homeLat: number | null;
  homeLng: number | null;
  reminderMin: number;
  /** From landing until the passenger reaches the kerb. */
  airportWaitMin: number;
  /** How long before take-off a passenger wants to be at the airport. */
  checkInLeadMin: number;
}

const FALLBACK_CURRENCY = 'TWD';

const DEFAULT_SETTINGS: Settings = {
  costPerKm: null,
  bufferMin: 20,
  currency: null,
  homeText: null,
  homeLat: null,
  homeLng: null,
  reminderMin: 60,
  airportWaitMin: 40,
  checkInLeadMin: 180,
};

/** Holds one record, whose id is the account id. */
export const settingsCollection = defineCollection<Settings & { id: string; updatedAt: number }>(
  'settings',
  DEFAULT_SETTINGS,
  { fieldGroups: [['homeText', 'homeLat', 'homeLng']] },
);

export function selectSettings(state: LocalState): Settings {
  return selectRecords(state, settingsCollection).get(state.accountId) ?? DEFAULT_SETTINGS;
}

export function createSettingsChange(accountId: string, fields: Partial<Settings>): Change {
  return createChange(settingsCollection, accountId, fields);
}

export function getHome({ homeText, homeLat, homeLng }: Settings) {
  return homeText ? { text: homeText, lat: homeLat, lng: homeLng } : null;
}

export function useSettings(): Settings {
  return useLocalState(selectSettings);
}

export function useCurrency(): string {
  const { getLocale } = useDeviceServices();
  const currency = useLocalState((state) => selectSettings(state).currency);
  return currency ?? getLocale().currencyCode ?? FALLBACK_CURRENCY;
}

/** Returns a function that formats hundredths with the account's currency symbol. */
export function useMoneyFormatter(): (hundredths: number) => string {
  const currency = useCurrency();
  return useCallback((hundredths) => formatMoney(hundredths, currency), [currency]);
}
