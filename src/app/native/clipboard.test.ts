import { getImageAsync, hasImageAsync, setStringAsync } from 'expo-clipboard';

import { clipboard } from './clipboard';

jest.mock('expo-clipboard');
jest.mock('./prepare-image', () => ({ prepareImage: async (uri: string) => ({ uri }) }));

it('writes text', async () => {
  await clipboard.writeText('松仁路100號');
  expect(setStringAsync).toHaveBeenCalledWith('松仁路100號');
});

it('triggers no paste prompt when there is no image', async () => {
  jest.mocked(hasImageAsync).mockResolvedValue(false);
  jest.mocked(getImageAsync).mockClear();
  await clipboard.readImage();
  expect(getImageAsync).not.toHaveBeenCalled();
});

it('reads a copied image', async () => {
  const data = 'data:image/png;base64,AAAA';
  jest.mocked(hasImageAsync).mockResolvedValue(true);
  jest.mocked(getImageAsync).mockResolvedValue({ data, size: { width: 1, height: 1 } });
  expect(await clipboard.readImage()).toEqual({ uri: data });
});

it('treats an unreadable image as absent', async () => {
  jest.mocked(hasImageAsync).mockResolvedValue(true);
  jest
    .mocked(getImageAsync)
    .mockRejectedValue(new Error('App has no permission to read this clipboard item'));
  expect(await clipboard.readImage()).toBeNull();
});
