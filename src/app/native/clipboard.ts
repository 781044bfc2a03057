import { getImageAsync, getStringAsync, hasImageAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@/shared/device';

import { prepareImage } from './prepare-image';

export const clipboard: Clipboard = {
  readText: () => getStringAsync(),
  async readImage() {
    // Unlike a read, this check shows no paste prompt on iOS.
    if (!(await hasImageAsync())) return null;
    const image = await getImageAsync({ format: 'png' });
    return image && prepareImage(image.data);
  },
  writeText: async (text) => void (await setStringAsync(text)),
};
