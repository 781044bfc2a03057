import { isRunningInExpoGo } from 'expo';
import { File, Paths } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads, shareAsync, type SharePayload } from 'expo-sharing';
import { Share } from 'react-native';

import type { IncomingShare, Sharing, Unsubscribe } from '@/shared/device';

import { appLifecycle } from './app-lifecycle';
import { copyToCache, EXPORT_DIRECTORY_NAME } from './cache-files';
import { describeFile } from './files';
import { prepareImage } from './prepare-image';

// getResolvedSharedPayloadsAsync is avoided because it sends a request to any shared URL.
async function readShare(payloads: SharePayload[]): Promise<IncomingShare> {
  const image = payloads.find(({ shareType }) => shareType === 'image');
  if (!image) return { kind: 'text', text: payloads.map(({ value }) => value).join('\n') };
  // An image that the phone cannot decode still opens Capture, where extraction explains the problem.
  const file = await prepareImage(image.value).catch(async () =>
    describeFile(await copyToCache(image.value), image.mimeType),
  );
  return { kind: 'image', file };
}

function subscribeToIncoming(listener: (share: IncomingShare) => void): Unsubscribe {
  // Expo Go has no share extension, and getSharedPayloads throws there on iOS.
  if (isRunningInExpoGo()) return () => {};
  let isReading = false;
  let isSubscribed = true;

  async function deliverPendingShare(): Promise<void> {
    const payloads = getSharedPayloads();
    if (isReading || payloads.length === 0) return;
    isReading = true;
    try {
      const share = await readShare(payloads);
      if (isSubscribed) listener(share);
    } finally {
      isReading = false;
      // This deletes the shared file, so it follows the copy. An undelivered share waits for the next subscriber.
      if (isSubscribed) clearSharedPayloads();
    }
  }

  void deliverPendingShare();
  const unsubscribe = appLifecycle.subscribe((visibility) => {
    if (visibility === 'foreground') void deliverPendingShare();
  });
  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}

export const sharing: Sharing = {
  shareText: async (text) => void (await Share.share({ message: text })),
  async shareCsv({ name, content }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name.replace(/[\s/\\:*?"<>|#%]+/g, '-'));
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  subscribeToIncoming,
};
