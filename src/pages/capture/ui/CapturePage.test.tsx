import { buildExtractResponse } from '@test/builders/capture';
import { toInstant } from '@test/builders/trip';
import { createFakeServices } from '@test/fakes';
import type { FakeDeviceState } from '@test/fakes/device-state';
import { FAKE_AUDIO, FAKE_IMAGE } from '@test/fakes/files';
import { mockApi, respondWithError } from '@test/mocks/api';
import { renderScreen, setCurrentTime } from '@test/render-screen';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { captureCollection } from '@/entities/capture';
import { tripCollection } from '@/entities/trip';

const ORDER = { extracted: { originText: 'Beitou', destText: 'Xinyi' } };

async function renderCapture(device: Partial<FakeDeviceState> = {}) {
  const services = createFakeServices();
  Object.assign(services.device, { clipboardText: 'copied order' }, device);
  const { store } = await renderScreen(
    { name: 'Capture', params: {} },
    { services, sources: [{ id: 'sunrise', name: 'Sunrise Travel' }] },
  );
  return { services, store, getCapture: () => [...store.getRecords(captureCollection).values()][0] };
}

const press = async (name: string) =>
  userEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
const openTab = (name: string) => userEvent.press(screen.getByRole('tab', { name }));

async function recordOrder() {
  await openTab('Voice');
  await press('Start recording');
  await press('Stop recording');
}

beforeEach(() => {
  setCurrentTime(toInstant('07:00'));
  mockApi();
});

describe('text', () => {
  it('adds a paste to what is already typed', async () => {
    await renderCapture();
    fireEvent.changeText(screen.getByLabelText('Order message'), 'typed order');
    await press('Paste');
    expect(screen.getByLabelText('Order message')).toHaveDisplayValue('typed order\n\ncopied order');
  });

  it('opens a pasted screenshot in the Photo tab', async () => {
    await renderCapture({ clipboardText: '', clipboardImage: FAKE_IMAGE });
    await press('Paste');
    expect(screen.getByRole('tab', { name: 'Photo' })).toBeSelected();
  });

  it('keeps a message that holds no order, and says so', async () => {
    mockApi({ 'POST /extract': () => buildExtractResponse() });
    await renderCapture();
    await press('Paste');
    await press('Extract');
    expect(await screen.findByText('No order found')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('copied order')).toBeOnTheScreen();
  });

  it('asks before it closes with input', async () => {
    await renderCapture();
    await press('Paste');
    await press('Close');
    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });
});

describe('extraction', () => {
  it('opens the review for several orders, with the chosen source', async () => {
    mockApi({ 'POST /extract': () => buildExtractResponse(ORDER, ORDER) });
    await renderCapture();
    await press('Paste');
    await userEvent.press(screen.getByRole('checkbox', { name: 'Sunrise Travel' }));
    await press('Extract');
    expect(await screen.findByText('Sunrise Travel · original message')).toBeOnTheScreen();
  });

  it('ignores a result that arrives after Cancel', async () => {
    let respond = (_response: unknown) => {};
    mockApi({ 'POST /extract': () => new Promise((resolve) => (respond = resolve)) });
    const { getCapture } = await renderCapture();
    await press('Paste');
    await press('Extract');
    await press('Cancel');
    await act(async () => respond(buildExtractResponse(ORDER)));
    expect(getCapture()).toBeUndefined();
    expect(screen.getByRole('button', { name: 'Extract' })).toBeEnabled();
  });

  it('keeps a recording on the page when the text is extracted', async () => {
    mockApi({ 'POST /extract': () => buildExtractResponse(ORDER, ORDER) });
    await renderCapture();
    await recordOrder();
    await openTab('Text');
    await press('Paste');
    await press('Extract');
    await screen.findByText('2 orders');
    await press('Back');
    await openTab('Voice');
    expect(screen.getByText('Recording ready')).toBeOnTheScreen();
  });

  it('saves a photo as a pending draft when offline', async () => {
    const { services, store, getCapture } = await renderCapture();
    await openTab('Photo');
    await press('Choose from photos');
    await press('Extract');
    await press('Save as draft');
    await screen.findByText('1 draft to finish');
    expect([...store.getRecords(tripCollection).values()]).toMatchObject([
      { status: 'pending', captureId: getCapture()?.id },
    ]);
    expect([...services.device.persistedFiles.values()]).toEqual([FAKE_IMAGE]);
  });

  it('adds one draft when saving succeeds at the second attempt', async () => {
    const { services, store } = await renderCapture();
    services.crashReporting.captureError = jest.fn();
    jest.spyOn(services.files, 'persist').mockRejectedValueOnce(new Error('disk full'));
    await recordOrder();
    await press('Extract');
    await press('Save as draft');
    await press('Save as draft');
    await screen.findByText('1 draft to finish');
    expect(store.getRecords(tripCollection).size).toBe(1);
  });
});

describe('photo', () => {
  it('refuses an image over 10 MB before any upload', async () => {
    await renderCapture({
      imagePickResult: { kind: 'picked', file: { ...FAKE_IMAGE, sizeBytes: 11_000_000 } },
    });
    await openTab('Photo');
    await press('Take a photo');
    expect(screen.getByText('This image is too large')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Extract' })).toBeDisabled();
  });

  it('explains a camera permission that is refused at the prompt', async () => {
    const { services } = await renderCapture();
    services.device.permissions.camera = 'deniedOnRequest';
    await openTab('Photo');
    await press('Take a photo');
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });
});

describe('voice', () => {
  it('shows the elapsed time while recording', async () => {
    const { services } = await renderCapture();
    await openTab('Voice');
    await press('Start recording');
    act(() => services.device.emitRecordingProgress({ elapsedMs: 24_000, level: 0.5 }));
    expect(screen.getByText('0:24')).toBeOnTheScreen();
  });

  it('keeps the recording that stopped at three minutes', async () => {
    const { services } = await renderCapture();
    await openTab('Voice');
    await press('Start recording');
    act(() => services.device.finishRecording({ kind: 'recorded', file: FAKE_AUDIO, durationMs: 180_000 }));
    expect(screen.getByText('0:00 / 3:00')).toBeOnTheScreen();
  });

  it('asks before it records over a recording', async () => {
    await renderCapture();
    await recordOrder();
    await press('Record again');
    expect(screen.getByText('Replace this recording?')).toBeOnTheScreen();
  });

  it('keeps a recording when the next one fails', async () => {
    const { services } = await renderCapture();
    await recordOrder();
    await press('Record again');
    await press('Replace');
    await screen.findByRole('button', { name: 'Stop recording' });
    act(() => services.device.finishRecording({ kind: 'failed' }));
    expect(screen.getByText('Recording ready')).toBeOnTheScreen();
  });

  it('stops recording when another tab is opened', async () => {
    await renderCapture();
    await openTab('Voice');
    await press('Start recording');
    await openTab('Text');
    await openTab('Voice');
    expect(screen.getByText('Recording ready')).toBeOnTheScreen();
  });

  it('restores a removed recording on Undo', async () => {
    await renderCapture();
    await recordOrder();
    await press('Remove the recording');
    await press('Undo');
    expect(screen.getByText('Recording ready')).toBeOnTheScreen();
  });

  it('names an imported file', async () => {
    await renderCapture();
    await openTab('Voice');
    await press('Import an audio file');
    expect(screen.getByText(FAKE_AUDIO.name)).toBeOnTheScreen();
  });

  it('refuses an imported file over three minutes before any upload', async () => {
    const { services } = await renderCapture();
    services.audioPlayer.load = (_uri, onStatus) => {
      onStatus({ isPlaying: false, positionMs: 0, durationMs: 200_000 });
      return { play() {}, pause() {}, release() {} };
    };
    await openTab('Voice');
    await press('Import an audio file');
    expect(screen.getByRole('button', { name: 'Extract' })).toBeDisabled();
  });

  it('offers the recorder again after access is granted in Settings', async () => {
    const { services } = await renderCapture({
      permissions: { ...createFakeServices().device.permissions, microphone: 'denied' },
    });
    await openTab('Voice');
    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
    services.device.permissions.microphone = 'granted';
    act(() => services.device.setVisibility('foreground'));
    expect(await screen.findByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
  });

  it('keeps a Mandarin recording with the text that is dictated in its place', async () => {
    const api = mockApi({ 'POST /extract': respondWithError(422, 'audio_language_unsupported') });
    const { getCapture } = await renderCapture();
    await recordOrder();
    await press('Extract');
    await press('Dictate in the Text tab');
    api.routes['POST /extract'] = () => buildExtractResponse(ORDER, ORDER);
    fireEvent.changeText(screen.getByLabelText('Order message'), '明天送機');
    await press('Extract');
    await screen.findByText('2 orders');
    expect(getCapture()).toMatchObject({ kind: 'audio', text: '明天送機', fileName: expect.any(String) });
  });
});
