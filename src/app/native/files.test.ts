import { File, Paths } from 'expo-file-system';

import { describeFile, files } from './files';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

function createPickedFile(name = 'order.JPG') {
  const file = new File(Paths.cache, 'ImagePicker', 'picked');
  file.create({ intermediates: true, overwrite: true });
  file.write('content');
  return { ...describeFile(file.uri, 'image/jpeg'), name };
}

it('keeps a persisted file when the cache is cleared', async () => {
  const pickedFile = createPickedFile();
  const storedName = await files.persist('a', pickedFile);
  new File(pickedFile.uri).delete();
  expect(await files.resolve('a', storedName)).toMatchObject({ sizeBytes: 7 });
});

it('stores a relative name that keeps only the extension', async () => {
  expect(await files.persist('a', createPickedFile('../訂單 1.JPG'))).toMatch(/^[\da-f-]{36}\.jpg$/);
});

it('resolves a removed file to null', async () => {
  const storedName = await files.persist('a', createPickedFile());
  await files.remove('a', storedName);
  expect(await files.resolve('a', storedName)).toBeNull();
});

it('removes the files of one account only', async () => {
  const nameInA = await files.persist('a', createPickedFile());
  const nameInB = await files.persist('b', createPickedFile());
  await files.removeAll('a');
  expect([await files.resolve('a', nameInA), await files.resolve('b', nameInB)]).toEqual([
    null,
    expect.anything(),
  ]);
});

it("removes the picker's originals with the account", async () => {
  const { uri } = createPickedFile();
  await files.removeAll('a');
  expect(new File(uri).exists).toBe(false);
});

it('creates an upload part with an ASCII name', async () => {
  const file = createPickedFile('訂單".jpg');
  expect(await files.createUploadPart(file)).toEqual({
    uri: file.uri,
    name: 'upload.jpg',
    type: 'image/jpeg',
  });
});
