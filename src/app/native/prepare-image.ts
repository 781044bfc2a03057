import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { LocalFile } from '@/shared/device';

import { describeFile } from './files';

// A limit on the area, not on the longer side, keeps the text of a long screenshot legible.
const MAX_PIXEL_COUNT = 12_000_000;
const JPEG_QUALITY = 0.85;

/** Returns an upright JPEG copy without metadata, whatever the format of `uri` (HEIC included). */
export async function prepareImage(uri: string): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  const renderedImages: ImageRef[] = [];
  try {
    let image = await context.renderAsync();
    renderedImages.push(image);
    const scale = Math.sqrt(MAX_PIXEL_COUNT / (image.width * image.height));
    if (scale < 1) {
      image = await context.resize({ width: Math.floor(image.width * scale) }).renderAsync();
      renderedImages.push(image);
    }
    const savedImage = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return describeFile(savedImage.uri, 'image/jpeg');
  } finally {
    renderedImages.forEach((image) => image.release());
    context.release();
  }
}
