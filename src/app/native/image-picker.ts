import * as ExpoImagePicker from 'expo-image-picker';

import type { FilePickResult, ImagePicker, ImageSource } from '@/shared/device';

import { createPermission } from './permission';
import { prepareImage } from './prepare-image';

const OPTIONS: ExpoImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 1,
  preferredAssetRepresentationMode: ExpoImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

const cameraPermission = createPermission(
  ExpoImagePicker.getCameraPermissionsAsync,
  ExpoImagePicker.requestCameraPermissionsAsync,
);

async function launchPicker(source: ImageSource): Promise<FilePickResult> {
  if (source === 'camera' && (await cameraPermission.requestPermission()) !== 'granted') {
    return { kind: 'denied' };
  }
  const { assets } = await (source === 'camera'
    ? ExpoImagePicker.launchCameraAsync(OPTIONS)
    : ExpoImagePicker.launchImageLibraryAsync(OPTIONS));
  return assets?.[0] ? { kind: 'picked', file: await prepareImage(assets[0].uri) } : { kind: 'cancelled' };
}

export const imagePicker: ImagePicker = {
  // The system's photo picker runs outside the app and needs no permission.
  getPermission: async (source) => (source === 'gallery' ? 'granted' : cameraPermission.getPermission()),
  pickImage: (source) => launchPicker(source).catch(() => ({ kind: 'failed' })),
  async getPendingImage() {
    const result = await ExpoImagePicker.getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    return asset ? prepareImage(asset.uri).catch(() => null) : null;
  },
};
