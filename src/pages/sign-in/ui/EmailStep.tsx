import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { type SocialProvider, useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { Button, Divider, Text, TextField } from '@/shared/ui';

import type { SignInFlow } from '../model/useSignIn';

function useSocialProviders(): SocialProvider[] {
  const { socialSignIn, crashReporting } = useDeviceServices();
  const [providers, setProviders] = useState<SocialProvider[]>([]);
  useEffect(() => {
    socialSignIn.listProviders().then(setProviders, crashReporting.captureError);
  }, [socialSignIn, crashReporting]);
  return providers;
}

function SocialButtons({ flow }: { flow: SignInFlow }) {
  const { t } = useTranslation('signIn');
  const providers = useSocialProviders();
  if (providers.length === 0) return null;
  return (
    <>
      <View className="flex-row items-center gap-2">
        <Divider className="flex-1" />
        <Text variant="caption" color="muted">
          {t('or')}
        </Text>
        <Divider className="flex-1" />
      </View>
      {providers.map((provider) => (
        <Button
          key={provider}
          variant="secondary"
          icon={`logo-${provider}`}
          label={t(`provider.${provider}`)}
          onPress={() => flow.signInWith(provider)}
        />
      ))}
    </>
  );
}

interface EmailStepProps {
  flow: SignInFlow;
  email: string;
  onChangeEmail: (email: string) => void;
}

export function EmailStep({ flow, email, onChangeEmail }: EmailStepProps) {
  const { t } = useTranslation('signIn');
  const sendCode = () => flow.sendCode(email);
  return (
    <>
      <TextField
        label={t('email')}
        icon="mail-outline"
        placeholder={t('emailPlaceholder')}
        value={email}
        onChangeText={(text) => {
          onChangeEmail(text);
          flow.clearError();
        }}
        error={flow.error ? t(`error.${flow.error}`) : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={sendCode}
      />
      <Button label={t('sendCode')} isLoading={flow.pendingAction === 'requestCode'} onPress={sendCode} />
      <SocialButtons flow={flow} />
    </>
  );
}
