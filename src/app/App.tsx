import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { AppConfig } from '@/shared/config';
import { DeviceServicesProvider, type DeviceServices } from '@/shared/device';
import { resolveLanguage, setLanguage } from '@/shared/i18n';
import { UiProvider } from '@/shared/ui';

import { AccountGate } from './AccountGate';
import { AccountProvider } from './AccountProvider';
import { RootNavigator } from './navigation/RootNavigator';

interface AppProps {
  services: DeviceServices;
  config: AppConfig;
}

export function App({ services, config }: AppProps) {
  useState(() => setLanguage(resolveLanguage(services.getLocale().languageTag)));
  useEffect(() => onlineManager.setEventListener(services.network.subscribe), [services]);

  return (
    <DeviceServicesProvider services={services}>
      <AccountProvider apiUrl={config.apiUrl}>
        <UiProvider>
          <AccountGate>
            <RootNavigator />
          </AccountGate>
        </UiProvider>
      </AccountProvider>
    </DeviceServicesProvider>
  );
}
