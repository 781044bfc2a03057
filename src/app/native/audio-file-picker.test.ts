import { getDocumentAsync } from 'expo-document-picker';

import { audioFilePicker } from './audio-file-picker';

jest.mock('expo-document-picker');

it('returns the picked file under its original name', async () => {
  const file = { uri: 'file:///cache/1234.amr', name: 'voice.amr', mimeType: 'audio/amr' };
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...file, lastModified: 0 }] });
  expect(await audioFilePicker.pickAudioFile()).toMatchObject({ kind: 'picked', file });
});

it('reports a cancellation', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await audioFilePicker.pickAudioFile()).toEqual({ kind: 'cancelled' });
});

it('reports an unreadable file', async () => {
  jest.mocked(getDocumentAsync).mockRejectedValue(new Error('Could not copy'));
  expect(await audioFilePicker.pickAudioFile()).toEqual({ kind: 'failed' });
});
