import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { Files, LocalFile } from '@/shared/device';

import { removeCacheFiles } from './cache-files';

export function describeFile(uri: string, mimeType?: string): LocalFile {
  const file = new File(uri);
  return {
    uri,
    name: file.name,
    mimeType: mimeType || file.type || 'application/octet-stream',
    sizeBytes: file.size,
  };
}

// The iOS container path changes on each update, so it is resolved on every use and never stored.
function getAccountDirectory(accountId: string): Directory {
  return new Directory(Paths.document, 'accounts', accountId);
}

/** A picked file's name is arbitrary text, so only a plain extension reaches a path or a header. */
function getExtension(fileName: string): string {
  return /\.[a-z0-9]{1,5}$/.exec(fileName.toLowerCase())?.[0] ?? '';
}

export const files: Files = {
  async persist(accountId, file) {
    const directory = getAccountDirectory(accountId);
    const storedName = randomUUID() + getExtension(file.name);
    directory.create({ intermediates: true, idempotent: true });
    await new File(file.uri).copy(new File(directory, storedName));
    return storedName;
  },
  async resolve(accountId, storedName) {
    const file = new File(getAccountDirectory(accountId), storedName);
    return file.exists ? describeFile(file.uri) : null;
  },
  // React Native's XMLHttpRequest streams a part of this shape from disk. Expo's fetch rejects it.
  createUploadPart: async ({ uri, name, mimeType }) =>
    ({ uri, name: `upload${getExtension(name)}`, type: mimeType }) as unknown as Blob,
  async remove(accountId, storedName) {
    const file = new File(getAccountDirectory(accountId), storedName);
    if (file.exists) file.delete();
  },
  async removeAll(accountId) {
    const directory = getAccountDirectory(accountId);
    if (directory.exists) directory.delete();
    removeCacheFiles();
  },
};
