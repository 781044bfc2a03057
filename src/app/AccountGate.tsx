import { type ReactNode, useEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { useSessionState } from '@/entities/session';
import { SignInPage } from '@/pages/sign-in';
import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { ErrorState, Spinner, useConfirm } from '@/shared/ui';

import { useAccountController } from './account/account-controller';

function LoadFailure() {
  const { t } = useTranslation('account', { keyPrefix: 'loadFailed' });
  const controller = useAccountController();
  const confirm = useConfirm();

  async function confirmReset(): Promise<void> {
    const options = { title: t('resetTitle'), message: t('resetMessage'), confirmLabel: t('reset') };
    if (await confirm({ ...options, isDestructive: true })) controller.resetRecords();
  }

  return (
    <ErrorState
      title={t('title')}
      message={t('message')}
      onRetry={() => controller.start()}
      secondaryAction={{ label: t('reset'), onPress: confirmReset }}
    />
  );
}

/** Renders `children` only while an account's store is open, and Sign-in otherwise. */
export function AccountGate({ children }: { children: ReactNode }) {
  const { screen } = useDeviceServices();
  const controller = useAccountController();
  const { phase, account } = useStore(controller.state);
  const isSignInRequested = useSessionState((state) => state.isSignInRequested);
  const client = { baseUrl: controller.dependencies.apiUrl };

  useEffect(() => {
    if (phase !== 'loading') screen.hideSplash();
  }, [phase, screen]);

  useEffect(() => Keyboard.dismiss(), [isSignInRequested]);

  if (phase === 'signedOut' || phase === 'deleted') {
    return <SignInPage client={client} wasAccountDeleted={phase === 'deleted'} />;
  }
  if (phase !== 'ready') {
    return (
      <View className="flex-1 justify-center bg-canvas p-4">
        {phase === 'loading' ? <Spinner size="large" /> : <LoadFailure />}
      </View>
    );
  }
  // After a 401 the screens stay mounted under Sign-in, so that a half-filled form is not lost.
  return (
    <View key={account?.accountId} className="flex-1">
      {/* A flattened view would move the native navigator to a new parent whenever aria-hidden changes. */}
      <View aria-hidden={isSignInRequested} collapsable={false} className="flex-1">
        {children}
      </View>
      {isSignInRequested && (
        <View className="absolute inset-0">
          <SignInPage client={client} />
        </View>
      )}
    </View>
  );
}
