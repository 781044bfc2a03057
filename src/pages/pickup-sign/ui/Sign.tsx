import { useFocusEffect } from '@react-navigation/native';
import { clsx } from 'clsx';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDeviceServices } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { IconButton } from '@/shared/ui';

import { SignText } from './SignText';

/** Keeps the display on and in landscape while the page is focused. */
function useSignDisplay(): void {
  const { screen, crashReporting } = useDeviceServices();
  useFocusEffect(
    useCallback(() => {
      const reportError = (error: unknown) => crashReporting.captureError(error);
      const releaseKeepAwake = screen.keepAwake();
      screen.lockOrientation('landscape').catch(reportError);
      return () => {
        releaseKeepAwake();
        screen.lockOrientation('portrait').catch(reportError);
      };
    }, [screen, crashReporting]),
  );
}

export function Sign({ text, onClose }: { text: string; onClose: () => void }) {
  const { t } = useTranslation(['tripDetail', 'common']);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [isInverted, setIsInverted] = useState(false);
  const color = isInverted ? 'canvas' : 'primary';
  useSignDisplay();

  return (
    <View
      className={clsx('flex-1', isInverted ? 'bg-primary' : 'bg-canvas')}
      style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <StatusBar hidden />
      <View className="flex-1">
        <View className="flex-1 px-11 py-2">
          <SignText text={text} color={color} />
        </View>
        <IconButton
          icon="close"
          iconSize={26}
          variant="plain"
          color={color}
          label={t('common:close')}
          className="absolute left-1 top-1"
          onPress={onClose}
        />
        <IconButton
          icon="contrast"
          variant="plain"
          color={color}
          label={t('sign.invert')}
          className="absolute right-1 top-1"
          onPress={() => setIsInverted(!isInverted)}
        />
      </View>
    </View>
  );
}
