import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { BackHandler, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSession, useSessionState } from '@/entities/session';
import type { ApiClient } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { Banner, Button } from '@/shared/ui';

import { useSignIn } from '../model/useSignIn';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { SignInHero } from './SignInHero';

/** Keeps the button below the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 112;

function useHardwareBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}

interface SignInPageProps {
  /** A client without credentials. */
  client: ApiClient;
  wasAccountDeleted?: boolean;
}

export function SignInPage({ client, wasAccountDeleted }: SignInPageProps) {
  const { t } = useTranslation('signIn');
  const insets = useSafeAreaInsets();
  const session = useSession();
  const expiredAccount = useSessionState(({ account }) => (account?.status === 'expired' ? account : null));
  const [email, setEmail] = useState(expiredAccount?.email ?? '');
  const flow = useSignIn(client);
  const { sentCode } = flow;
  const continueOffline = expiredAccount ? () => session.setSignInRequested(false) : undefined;
  useHardwareBack(sentCode ? flow.changeEmail : continueOffline);

  return (
    <View className="flex-1 bg-canvas">
      <StatusBar style="light" />
      <View className="bg-hero" style={{ height: insets.top }} />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <View className="bg-hero">
          <SignInHero isCompact={Boolean(sentCode || expiredAccount || wasAccountDeleted)} />
        </View>
        <View className="gap-3 px-6 py-7">
          {expiredAccount && !sentCode && (
            <Banner
              tone="accent"
              icon="shield-checkmark"
              title={t('expiredTitle')}
              message={t('expiredMessage')}
            />
          )}
          {wasAccountDeleted && !sentCode && (
            <Banner tone="success" icon="checkmark-circle" title={t('accountDeleted')} />
          )}
          {sentCode ? (
            <CodeStep key={sentCode.sentAt} flow={flow} sentCode={sentCode} />
          ) : (
            <EmailStep flow={flow} email={email} onChangeEmail={setEmail} />
          )}
          {continueOffline && (
            <Button variant="soft" label={t('continueOffline')} onPress={continueOffline} />
          )}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
