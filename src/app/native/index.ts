import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { AppConfig } from '@/shared/config';
import type { DeviceServices } from '@/shared/device';

import { appLifecycle } from './app-lifecycle';
import { audioFilePicker } from './audio-file-picker';
import { audioPlayer } from './audio-player';
import { removeExpiredCacheFiles } from './cache-files';
import { clipboard } from './clipboard';
import { createCrashReporting } from './crash-reporting';
import { createDateTimePicker } from './date-time-picker';
import { files } from './files';
import { haptics } from './haptics';
import { imagePicker } from './image-picker';
import { keyValueStore } from './key-value-store';
import { links } from './links';
import { getLocale } from './locale';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { openRecordStore } from './record-store';
import { recorder } from './recorder';
import { createScreen } from './screen';
import { secureStore } from './secure-store';
import { sharing } from './sharing';
import { createSocialSignIn } from './social-sign-in';

/** Call it once, before the first render: it starts crash reporting and holds the splash screen. */
export function createNativeServices(config: AppConfig): DeviceServices {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const crashReporting = createCrashReporting(config.sentryDsn);
  try {
    removeExpiredCacheFiles();
  } catch (error) {
    crashReporting.captureError(error);
  }

  return {
    crashReporting,
    platform,
    appVersion: Constants.expoConfig?.version,
    createId: randomUUID,
    getLocale,
    openRecordStore,
    keyValueStore,
    secureStore,
    network: createNetwork(),
    appLifecycle,
    haptics,
    clipboard,
    links,
    dateTimePicker: createDateTimePicker(),
    imagePicker,
    recorder,
    audioPlayer,
    audioFilePicker,
    files,
    sharing,
    notifications: createNotifications(),
    screen: createScreen(),
    socialSignIn: createSocialSignIn(config.googleClientIds[platform]),
  };
}
