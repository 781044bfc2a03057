import type { AppConfig } from '@/shared/config';
import type { DeviceServices } from '@/shared/device';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ services, config }: { services: DeviceServices; config: AppConfig }) {
  return (
    <AppProviders services={services} apiUrl={config.apiUrl}>
      <RootNavigator />
    </AppProviders>
  );
}
