import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { DeviceServicesProvider } from '@/shared/device';
import { UiProvider } from '@/shared/ui';

import { createFakeServices } from './fakes';

/** Renders a component that needs the design system but no account data or navigator. */
export function renderUi(element: ReactElement, services = createFakeServices()) {
  return render(element, {
    wrapper: ({ children }) => (
      <DeviceServicesProvider services={services}>
        <UiProvider>{children}</UiProvider>
      </DeviceServicesProvider>
    ),
  });
}
