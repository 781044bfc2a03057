import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import * as SplashScreen from 'expo-splash-screen';

import type { Screen } from '@/shared/device';

export function createScreen(): Screen {
  void SplashScreen.preventAutoHideAsync();
  return {
    keepAwake() {
      const tag = randomUUID();
      const activation = activateKeepAwakeAsync(tag);
      return () => void activation.then(() => deactivateKeepAwake(tag));
    },
    lockOrientation: (orientation) =>
      lockAsync(orientation === 'landscape' ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP),
    hideSplash: () => SplashScreen.hide(),
  };
}
