import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { AccountContext, Session, SessionContext } from '@/entities/session';
import { SyncEngineContext } from '@/features/sync';
import { ApiClientContext } from '@/shared/api';
import { type DeviceServices, useDeviceServices } from '@/shared/device';
import { LocalStoreContext } from '@/shared/storage';

import { AccountController, AccountControllerContext } from './account/account-controller';

function createController(apiUrl: string, services: DeviceServices): AccountController {
  // By default TanStack Query pauses an offline call, and the screen could not say that it failed.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  return new AccountController({ apiUrl, services, queryClient, session: new Session(services) });
}

/**
 * Provides the signed-in account's store, API client and sync engine. It goes around UiProvider, whose
 * sheets render outside the screens; AccountGate goes inside.
 */
export function AccountProvider({ apiUrl, children }: { apiUrl: string; children: ReactNode }) {
  const services = useDeviceServices();
  const [controller] = useState(() => createController(apiUrl, services));
  const { account, runtime } = useStore(controller.state);
  const { session, queryClient } = controller.dependencies;
  useEffect(() => {
    controller.start();
    return () => controller.stop();
  }, [controller]);

  return (
    <AccountControllerContext value={controller}>
      <QueryClientProvider client={queryClient}>
        <SessionContext value={session}>
          <AccountContext value={account}>
            <LocalStoreContext value={runtime?.store ?? null}>
              <ApiClientContext value={runtime?.client ?? null}>
                <SyncEngineContext value={runtime?.engine ?? null}>{children}</SyncEngineContext>
              </ApiClientContext>
            </LocalStoreContext>
          </AccountContext>
        </SessionContext>
      </QueryClientProvider>
    </AccountControllerContext>
  );
}
