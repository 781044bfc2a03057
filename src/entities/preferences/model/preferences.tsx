import { createContext, useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { z } from 'zod';

import { listMapApps, useDeviceServices, type DeviceServices, type MapApp } from '@/shared/device';
import { LANGUAGES, resolveLanguage, setLanguage } from '@/shared/i18n';
import { useRequiredContext } from '@/shared/lib/context';
import { createStoredValueParser, serializeStoredValue } from '@/shared/storage';

// Not partitioned by account, because Sign-in needs the language and the theme too.
const STORAGE_KEY = 'preferences';

const storedPreferencesSchema = z.object({
  language: z.enum([...LANGUAGES, 'system']).default('system'),
  theme: z.enum(['light', 'dark', 'system']).default('system'),
  mapApp: z.enum(['apple', 'google', 'waze']).optional(),
});
const parseStoredPreferences = createStoredValueParser(storedPreferencesSchema);

type StoredPreferences = z.infer<typeof storedPreferencesSchema>;

/** The choices that belong to this phone and are not synced. */
interface Preferences extends StoredPreferences {
  mapApp: MapApp;
  updatePreferences(update: Partial<StoredPreferences>): Promise<void>;
}

const PreferencesContext = createContext<Preferences | null>(null);

async function readPreferences({
  keyValueStore,
  crashReporting,
}: DeviceServices): Promise<StoredPreferences> {
  try {
    const json = await keyValueStore.get(STORAGE_KEY);
    if (json !== null) return parseStoredPreferences(STORAGE_KEY, json);
  } catch (error) {
    // Unreadable display preferences must not keep the driver from their trips.
    crashReporting.captureError(error);
  }
  return storedPreferencesSchema.parse({});
}

export function PreferencesProvider({ children }: { children: ReactNode }) {
  const services = useDeviceServices();
  const [stored, setStored] = useState<StoredPreferences | null>(null);

  const applyPreferences = useCallback(
    (next: StoredPreferences) => {
      setLanguage(
        next.language === 'system' ? resolveLanguage(services.getLocale().languageTag) : next.language,
      );
      setStored(next);
    },
    [services],
  );

  useEffect(() => void readPreferences(services).then(applyPreferences), [services, applyPreferences]);

  const preferences = useMemo<Preferences | null>(
    () =>
      stored && {
        ...stored,
        mapApp: stored.mapApp ?? listMapApps(services.platform)[0],
        async updatePreferences(update) {
          const next = { ...stored, ...update };
          await services.keyValueStore.set(STORAGE_KEY, serializeStoredValue(next));
          applyPreferences(next);
        },
      },
    [stored, services, applyPreferences],
  );

  return preferences && <PreferencesContext value={preferences}>{children}</PreferencesContext>;
}

export function usePreferences(): Preferences {
  return useRequiredContext(PreferencesContext, 'PreferencesContext');
}
