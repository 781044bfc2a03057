import type { Clipboard } from '@/shared/device';

import { toLocalFile } from './files';

const IMAGE_TYPE = 'image/png';

export const browserClipboard: Clipboard = {
  readText: () => navigator.clipboard.readText().catch(() => ''),
  async readImage() {
    const items = await navigator.clipboard.read().catch(() => []);
    const blob = await items.find((item) => item.types.includes(IMAGE_TYPE))?.getType(IMAGE_TYPE);
    return blob ? toLocalFile(new File([blob], 'clipboard.png', { type: IMAGE_TYPE })) : null;
  },
  writeText: (text) => navigator.clipboard.writeText(text),
};
