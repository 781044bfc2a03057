import type { DeviceServices, IncomingShare, Sharing } from '@/shared/device';

import { createBufferedEmitter } from './emitter';

/** What the app asked the phone to do. */
export interface RecordedOutputs {
  openedUrls: string[];
  sharedTexts: string[];
  sharedFiles: { name: string; content: string }[];
  orientation: 'portrait' | 'landscape';
  isKeptAwake: boolean;
  isSplashHidden: boolean;
}

/** `links.openAppSettings` records this in `openedUrls`. */
const APP_SETTINGS_URL = 'app-settings:';

export function createOutputServices() {
  const incomingShares = createBufferedEmitter<IncomingShare>();
  const outputs: RecordedOutputs = {
    openedUrls: [],
    sharedTexts: [],
    sharedFiles: [],
    orientation: 'portrait',
    isKeptAwake: false,
    isSplashHidden: false,
  };

  const links: DeviceServices['links'] = {
    async openLink({ url }) {
      outputs.openedUrls.push(url);
      return { kind: 'opened' };
    },
    openAppSettings: async () => void outputs.openedUrls.push(APP_SETTINGS_URL),
  };

  const sharing: Sharing = {
    shareText: async (text) => void outputs.sharedTexts.push(text),
    shareCsv: async (file) => void outputs.sharedFiles.push(file),
    subscribeToIncoming: incomingShares.subscribe,
  };

  const screen: DeviceServices['screen'] = {
    keepAwake() {
      outputs.isKeptAwake = true;
      return () => void (outputs.isKeptAwake = false);
    },
    lockOrientation: async (orientation) => void (outputs.orientation = orientation),
    hideSplash: () => void (outputs.isSplashHidden = true),
  };

  return { links, sharing, screen, outputs, receiveShare: incomingShares.emit };
}
