import { randomUUID } from 'node:crypto';

import type { Files, LocalFile } from '@/shared/device';

export const FAKE_IMAGE: LocalFile = {
  uri: 'file:///cache/order.jpg',
  name: 'order.jpg',
  mimeType: 'image/jpeg',
  sizeBytes: 200_000,
};

export const FAKE_AUDIO: LocalFile = {
  uri: 'file:///cache/order.m4a',
  name: 'order.m4a',
  mimeType: 'audio/mp4',
  sizeBytes: 40_000,
};

export function createFakeFiles(fileByPath: Map<string, LocalFile>): Files {
  return {
    async persist(accountId, file) {
      const storedName = randomUUID();
      fileByPath.set(`${accountId}/${storedName}`, file);
      return storedName;
    },
    resolve: async (accountId, storedName) => fileByPath.get(`${accountId}/${storedName}`) ?? null,
    createUploadPart: async (file) => new Blob([file.name], { type: file.mimeType }),
    remove: async (accountId, storedName) => void fileByPath.delete(`${accountId}/${storedName}`),
    async removeAll(accountId) {
      for (const path of fileByPath.keys()) {
        if (path.startsWith(`${accountId}/`)) fileByPath.delete(path);
      }
    },
  };
}
