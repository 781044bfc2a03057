import { ImageManipulator } from 'expo-image-manipulator';

import { prepareImage } from './prepare-image';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockImage(width: number, height: number) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///cache/result.jpg' });
  const context = {
    renderAsync: async () => ({ width, height, saveAsync, release() {} }),
    resize: jest.fn().mockReturnThis(),
    release() {},
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { resize: context.resize, saveAsync };
}

it('downscales a 48-megapixel photo to 12 megapixels', async () => {
  const { resize } = mockImage(8000, 6000);
  await prepareImage('file:///cache/photo.jpg');
  expect(resize).toHaveBeenCalledWith({ width: 4000 });
});

it('keeps the width of a long screenshot', async () => {
  const { resize } = mockImage(1170, 10_000);
  await prepareImage('file:///cache/chat.png');
  expect(resize).not.toHaveBeenCalled();
});

it('converts HEIC to JPEG', async () => {
  const { saveAsync } = mockImage(3000, 4000);
  await prepareImage('file:///cache/photo.heic');
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});
