import { onlineManager } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import { PreferencesProvider, usePreferences } from '@/entities/preferences';
import { DeviceServicesProvider, type DeviceServices } from '@/shared/device';
import { UiProvider } from '@/shared/ui';

import { AccountGate } from './AccountGate';
import { AccountProvider } from './AccountProvider';

interface AppProvidersProps {
  services: DeviceServices;
  apiUrl: string;
  children: ReactNode;
}

function ThemedUiProvider({ children }: { children: ReactNode }) {
  return <UiProvider themePreference={usePreferences().theme}>{children}</UiProvider>;
}

/** Renders `children` while an account is open, and Sign-in otherwise. */
export function AppProviders({ services, apiUrl, children }: AppProvidersProps) {
  useEffect(() => onlineManager.setEventListener(services.network.subscribe), [services]);

  return (
    <DeviceServicesProvider services={services}>
      <PreferencesProvider>
        <AccountProvider apiUrl={apiUrl}>
          <ThemedUiProvider>
            <AccountGate>{children}</AccountGate>
          </ThemedUiProvider>
        </AccountProvider>
      </PreferencesProvider>
    </DeviceServicesProvider>
  );
}
