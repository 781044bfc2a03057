import { File, Paths } from 'expo-file-system';

import { DAY_MS, MINUTE_MS } from '@/shared/lib/time';

import { removeExpiredCacheFiles } from './cache-files';

function createCacheFile(directoryName: string, ageMs: number): File {
  const file = new File(Paths.cache, directoryName, 'file');
  file.create({ intermediates: true, overwrite: true });
  jest.spyOn(Date, 'now').mockReturnValue((file.lastModified ?? 0) + ageMs);
  return file;
}

afterEach(() => jest.restoreAllMocks());

it("removes yesterday's recording", () => {
  const file = createCacheFile('ExpoAudio', DAY_MS);
  removeExpiredCacheFiles();
  expect(file.exists).toBe(false);
});

it('keeps the photo that was taken while Android restarted the app', () => {
  const file = createCacheFile('ImagePicker', MINUTE_MS);
  removeExpiredCacheFiles();
  expect(file.exists).toBe(true);
});

it('keeps the cache files of other libraries', () => {
  const file = createCacheFile('sentry', DAY_MS);
  removeExpiredCacheFiles();
  expect(file.exists).toBe(true);
});
