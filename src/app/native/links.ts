import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { Links } from '@/shared/device';

// canOpenURL needs every scheme declared in the manifests; openURL rejects when no app handles the URL.
function tryOpenUrl(url: string): Promise<boolean> {
  return openURL(url).then(
    () => true,
    // On iOS it also rejects when the user cancels the system's prompt to call, which is not a failure.
    () => Platform.OS === 'ios' && url.startsWith('tel:'),
  );
}

export const links: Links = {
  async openLink({ url, fallbackUrl }) {
    const isOpened =
      (await tryOpenUrl(url)) || (fallbackUrl !== undefined && (await tryOpenUrl(fallbackUrl)));
    return { kind: isOpened ? 'opened' : 'failed' };
  },
  openAppSettings: () => openSettings(),
};
