import { openSettings, openURL } from 'expo-linking';

import type { Links } from '@/shared/device';

// canOpenURL needs every scheme declared in the manifests; openURL rejects when no app handles the URL.
function tryOpenUrl(url: string): Promise<boolean> {
  return openURL(url).then(
    () => true,
    () => false,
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
