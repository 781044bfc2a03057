import '../preview.css';

import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { DeviceServices, ImagePicker, SocialProvider, SocialSignIn } from '@/shared/device';

import { browserAudioPlayer } from './audio-player';
import { browserClipboard } from './clipboard';
import type { StandInControls } from './controls';
import { createBrowserDateTimePicker } from './date-time-picker';
import { chooseFile, createBrowserFiles, downloadFile, toLocalFile } from './files';
import { createLocalStorageStore } from './key-value-store';
import { createSimulatedNotifications } from './notifications';
import { installTextInputState } from './text-input-state';
import { createOutputServices } from './outputs';
import { createBrowserPermission } from './permissions';
import { openRecordStore } from './record-store';
import { createBrowserRecorder } from './recorder';
import { browserAppLifecycle, browserNetwork, getBrowserLocale } from './system';

const imagePicker: ImagePicker = {
  getPermission: (source) => createBrowserPermission(source).getPermission(),
  async pickImage(source) {
    const status = await createBrowserPermission(source).requestPermission();
    return status === 'granted' ? chooseFile('image/*') : { kind: 'denied' };
  },
  getPendingImage: async () => null,
};

/** A browser cannot get a token for the app's client ids, so this only shows the buttons. */
const socialSignIn: SocialSignIn = {
  listProviders: async () =>
    (localStorage.getItem('stand-in:social-providers')?.split(',') ?? []) as SocialProvider[],
  signIn: async () => ({ kind: 'failed' }),
};

export function createBrowserServices(): DeviceServices {
  installTextInputState();
  const { links, sharing, screen, outputs, receiveShare } = createOutputServices();
  const { notifications, controls } = createSimulatedNotifications(createBrowserPermission('notifications'));

  window.standIns = Object.assign(outputs, controls, {
    receiveSharedText: (text) => receiveShare({ kind: 'text', text }),
    receiveSharedImage({ base64, name, mimeType }) {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      receiveShare({ kind: 'image', file: toLocalFile(new File([bytes], name, { type: mimeType })) });
    },
  } satisfies Partial<StandInControls>);

  return {
    platform: localStorage.getItem('stand-in:platform') === 'android' ? 'android' : 'ios',
    appVersion: Constants.expoConfig?.version,
    createId: randomUUID,
    getLocale: getBrowserLocale,
    openRecordStore,
    keyValueStore: createLocalStorageStore('store:'),
    secureStore: createLocalStorageStore('secure:'),
    network: browserNetwork,
    appLifecycle: browserAppLifecycle,
    haptics: { play() {} },
    clipboard: browserClipboard,
    links,
    dateTimePicker: createBrowserDateTimePicker(),
    imagePicker,
    recorder: createBrowserRecorder(),
    audioPlayer: browserAudioPlayer,
    audioFilePicker: { pickAudioFile: () => chooseFile('audio/*') },
    files: createBrowserFiles(),
    sharing: {
      ...sharing,
      shareCsv(file) {
        downloadFile(new File([file.content], file.name, { type: 'text/csv' }));
        return sharing.shareCsv(file);
      },
    },
    notifications,
    screen,
    socialSignIn,
    crashReporting: { captureError: console.error },
  };
}
