import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { HOUR_MS } from '@/shared/lib/time';

export const EXPORT_DIRECTORY_NAME = 'Exports';
const COPY_DIRECTORY_NAME = 'Copies';

/** Apart from the first two, these are the names that Expo's modules use on iOS and Android. */
const DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  COPY_DIRECTORY_NAME,
  'Audio',
  'ExpoAudio',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
];

/** Android can restart the app while its camera is open, and that photo is read after the launch. */
const MAX_AGE_MS = HOUR_MS;

function listCacheDirectories(): Directory[] {
  return DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name)).filter(({ exists }) => exists);
}

/** Returns the URI of the copy. */
export async function copyToCache(uri: string): Promise<string> {
  const directory = new Directory(Paths.cache, COPY_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const copy = new File(directory, randomUUID());
  await new File(uri).copy(copy);
  return copy.uri;
}

/** Deletes the originals of picked and recorded files, and the CSV exports. */
export function removeCacheFiles(): void {
  listCacheDirectories().forEach((directory) => directory.delete());
}

/** Call it at launch only, when no screen holds a file. Otherwise an original outlives its deleted trip. */
export function removeExpiredCacheFiles(): void {
  for (const entry of listCacheDirectories().flatMap((directory) => directory.list())) {
    if (entry instanceof File && (entry.lastModified ?? 0) < Date.now() - MAX_AGE_MS) entry.delete();
  }
}
