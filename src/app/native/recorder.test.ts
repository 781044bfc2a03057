import { mockAppState } from '@test/mocks/app-state';
import {
  AudioModule,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

import { recorder } from './recorder';

jest.mock('expo-audio', () => ({
  ...jest.requireActual('expo-audio/build/RecordingConstants'),
  AudioModule: { AudioRecorder: jest.fn() },
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async () => {}),
}));

const FINISHED_STATUS = { isFinished: true, hasError: false, url: 'file:///cache/recording.m4a' };

function mockNativeRecorder() {
  const addListener = jest.fn((_name: string, _listener: (status: object) => void) => ({ remove() {} }));
  const emitStatus = (status: object) => addListener.mock.lastCall?.[1](status);
  const nativeRecorder = {
    isRecording: true,
    addListener,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(async () => emitStatus(FINISHED_STATUS)),
    getStatus: jest.fn().mockReturnValue({ durationMillis: 4200, metering: -30 }),
    release: jest.fn(),
  };
  jest.mocked(AudioModule.AudioRecorder).mockReturnValue(nativeRecorder as never);
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValue({ status: 'granted' } as never);
  const listeners = { onProgress: jest.fn(), onFinish: jest.fn() };
  return { nativeRecorder, listeners, emitStatus, emitAppState: mockAppState() };
}

beforeEach(() => void jest.useFakeTimers().clearAllMocks());
afterEach(() => jest.clearAllTimers());

it('records mono AAC', async () => {
  await recorder.startRecording(mockNativeRecorder().listeners);
  const format = Platform.OS === 'ios' ? { outputFormat: 'aac ' } : { audioEncoder: 'aac' };
  expect(AudioModule.AudioRecorder).toHaveBeenLastCalledWith(
    expect.objectContaining({ numberOfChannels: 1, ...format }),
  );
});

it('limits the recording to 180 seconds', async () => {
  const { nativeRecorder, listeners } = mockNativeRecorder();
  await recorder.startRecording(listeners);
  expect(nativeRecorder.record).toHaveBeenCalledWith({ forDuration: 180 });
});

it('reports the elapsed time and the level', async () => {
  const { listeners } = mockNativeRecorder();
  await recorder.startRecording(listeners);
  jest.advanceTimersByTime(100);
  expect(listeners.onProgress).toHaveBeenCalledWith({ elapsedMs: 4200, level: 0.5 });
});

it('keeps the duration when the native recorder stops by itself', async () => {
  const { nativeRecorder, listeners, emitStatus } = mockNativeRecorder();
  nativeRecorder.getStatus
    .mockReturnValueOnce({ durationMillis: 180_040 })
    .mockReturnValue({ durationMillis: 0 });
  await recorder.startRecording(listeners);
  jest.advanceTimersByTime(200);
  emitStatus(FINISHED_STATUS);
  expect(listeners.onFinish).toHaveBeenCalledWith(expect.objectContaining({ durationMs: 180_000 }));
});

it('keeps the clip when the app goes to the background', async () => {
  const { listeners, emitAppState } = mockNativeRecorder();
  await recorder.startRecording(listeners);
  emitAppState('background');
  expect(listeners.onFinish.mock.calls).toMatchObject([
    [{ kind: 'recorded', file: { uri: FINISHED_STATUS.url } }],
  ]);
});

it('keeps the clip when a phone call interrupts the recording', async () => {
  const { nativeRecorder, listeners } = mockNativeRecorder();
  await recorder.startRecording(listeners);
  nativeRecorder.isRecording = false;
  jest.advanceTimersByTime(100);
  expect(listeners.onFinish.mock.calls).toMatchObject([[{ kind: 'recorded', durationMs: 4200 }]]);
});

it('ignores a stop call that fails after the recording has finished', async () => {
  const { nativeRecorder, listeners, emitStatus } = mockNativeRecorder();
  nativeRecorder.stop.mockRejectedValue(new Error('The shared object was released'));
  const { stop } = (await recorder.startRecording(listeners)) as { stop(): void };
  stop();
  emitStatus(FINISHED_STATUS);
  await jest.advanceTimersByTimeAsync(0);
  expect(listeners.onFinish.mock.calls).toMatchObject([[{ kind: 'recorded' }]]);
});

it("pauses other apps' audio while it records", async () => {
  await recorder.startRecording(mockNativeRecorder().listeners);
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ interruptionMode: 'doNotMix' }),
  );
});

it('deactivates the audio session afterwards on iOS only', async () => {
  const { listeners, emitStatus } = mockNativeRecorder();
  await recorder.startRecording(listeners);
  emitStatus(FINISHED_STATUS);
  expect(jest.mocked(setIsAudioActiveAsync).mock.calls).toEqual(Platform.OS === 'ios' ? [[false]] : []);
});

it('finishes once when stopped twice', async () => {
  const { listeners } = mockNativeRecorder();
  const { stop } = (await recorder.startRecording(listeners)) as { stop(): void };
  stop();
  stop();
  expect(listeners.onFinish).toHaveBeenCalledTimes(1);
});

it('reports a recording that ends with an error', async () => {
  const { listeners, emitStatus } = mockNativeRecorder();
  await recorder.startRecording(listeners);
  emitStatus({ isFinished: true, hasError: true, url: null });
  expect(listeners.onFinish).toHaveBeenCalledWith({ kind: 'failed' });
});

it('reports a denied microphone', async () => {
  const { listeners } = mockNativeRecorder();
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValue({ status: 'denied' } as never);
  expect(await recorder.startRecording(listeners)).toEqual({ kind: 'denied' });
});

it('reports a microphone that is in use', async () => {
  const { nativeRecorder, listeners } = mockNativeRecorder();
  nativeRecorder.prepareToRecordAsync.mockRejectedValue(new Error('Failed to configure audio session'));
  expect(await recorder.startRecording(listeners)).toEqual({ kind: 'failed' });
});

it('reports a recording that does not start', async () => {
  const { nativeRecorder, listeners } = mockNativeRecorder();
  nativeRecorder.isRecording = false;
  expect(await recorder.startRecording(listeners)).toEqual({ kind: 'failed' });
});
