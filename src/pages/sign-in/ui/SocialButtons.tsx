import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { type SocialProvider, useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { Button, Divider, Text } from '@/shared/ui';

import type { SignInFlow } from '../model/useSignIn';

function useSocialProviders(): SocialProvider[] {
  const { socialSignIn, crashReporting } = useDeviceServices();
  const [providers, setProviders] = useState<SocialProvider[]>([]);
  useEffect(() => {
    socialSignIn.listProviders().then(setProviders, crashReporting.captureError);
  }, [socialSignIn, crashReporting]);
  return providers;
}

export function SocialButtons({ flow }: { flow: SignInFlow }) {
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
