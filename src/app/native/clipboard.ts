import { getImageAsync, getStringAsync, hasImageAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@/shared/device';

import { prepareImage } from './prepare-image';

export const clipboard: Clipboard = {
  readText: () => getStringAsync(),
  async readImage() {
    // Unlike a read, this check shows no paste prompt on iOS.
    if (!(await hasImageAsync())) return null;
    try {
      const image = await getImageAsync({ format: 'png' });
      return image && (await prepareImage(image.data));
    } catch {
      // Android throws when the app that copied the image no longer grants access to it.
      return null;
    }
  },
  writeText: async (text) => void (await setStringAsync(text)),
};
