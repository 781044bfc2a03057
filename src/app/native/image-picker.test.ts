import { FAKE_IMAGE } from '@test/fakes';
import * as ExpoImagePicker from 'expo-image-picker';

import { imagePicker } from './image-picker';
import { prepareImage } from './prepare-image';

jest.mock('expo-image-picker');
jest.mock('./prepare-image', () => ({ prepareImage: jest.fn() }));

const picker = jest.mocked(ExpoImagePicker);
const PICKED_RESULT = { canceled: false as const, assets: [{ uri: 'file:///a.heic', width: 1, height: 1 }] };

beforeEach(() => {
  jest.mocked(prepareImage).mockResolvedValue(FAKE_IMAGE);
  picker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
  picker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);
  picker.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied' } as never);
});

it('picks from the gallery without a permission', async () => {
  expect(await imagePicker.pickImage('gallery')).toEqual({ kind: 'picked', file: FAKE_IMAGE });
});

it('takes a photo once the camera is allowed', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ status: 'granted' } as never);
  expect(await imagePicker.pickImage('camera')).toEqual({ kind: 'picked', file: FAKE_IMAGE });
});

it('reports a denied camera', async () => {
  expect(await imagePicker.pickImage('camera')).toEqual({ kind: 'denied' });
});

it('reports a cancellation', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await imagePicker.pickImage('gallery')).toEqual({ kind: 'cancelled' });
});

it('reports a corrupt image', async () => {
  jest.mocked(prepareImage).mockRejectedValue(new Error('Could not decode'));
  expect(await imagePicker.pickImage('gallery')).toEqual({ kind: 'failed' });
});

it('recovers the image picked before the activity was destroyed', async () => {
  picker.getPendingResultAsync.mockResolvedValue(PICKED_RESULT);
  expect(await imagePicker.getPendingImage()).toBe(FAKE_IMAGE);
});

it('can prompt for the camera again after a one-time grant has expired', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ status: 'granted' } as never);
  await imagePicker.pickImage('camera');
  picker.getCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true } as never);
  expect(await imagePicker.getPermission('camera')).toBe('undetermined');
});
