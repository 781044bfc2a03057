import { render } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { AccountGate } from '@/app/AccountGate';
import { AccountProvider } from '@/app/AccountProvider';
import { DeviceServicesProvider } from '@/shared/device';
import { UiProvider } from '@/shared/ui';

import type { FakeServices } from './fakes';

/** Launches the app's sign-in, store and sync around `children`. */
export function renderAccountGate(children: ReactNode, services: FakeServices) {
  return render(
    <DeviceServicesProvider services={services}>
      <AccountProvider apiUrl="https://api.test">
        <UiProvider>
          <AccountGate>{children}</AccountGate>
        </UiProvider>
      </AccountProvider>
    </DeviceServicesProvider>,
  );
}
