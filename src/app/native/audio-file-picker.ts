import { getDocumentAsync } from 'expo-document-picker';

import type { AudioFilePicker } from '@/shared/device';

import { describeFile } from './files';

export const audioFilePicker: AudioFilePicker = {
  async pickAudioFile() {
    try {
      const { assets } = await getDocumentAsync({ type: 'audio/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return { kind: 'cancelled' };
      return { kind: 'picked', file: { ...describeFile(asset.uri, asset.mimeType), name: asset.name } };
    } catch {
      return { kind: 'failed' };
    }
  },
};
