import { mockAppState } from '@test/mocks/app-state';
import { AudioModule, requestRecordingPermissionsAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { recorder } from './recorder';

jest.mock('expo-audio', () => ({
  ...jest.requireActual('expo-audio/build/RecordingConstants'),
  AudioModule: { AudioRecorder: jest.fn() },
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

const FINISHED_STATUS = { isFinished: true, hasError: false, url: 'file:///cache/recording.m4a' };

function setUp() {
  const emitStatus = (status: object) => nativeRecorder.addListener.mock.lastCall[1](status);
  const nativeRecorder: Record<
    'addListener' | 'prepareToRecordAsync' | 'record' | 'stop' | 'getStatus' | 'release',
    jest.Mock
  > = {
    addListener: jest.fn(() => ({ remove() {} })),
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(async () => emitStatus(FINISHED_STATUS)),
    getStatus: jest.fn(() => ({ durationMillis: 4200, metering: -30 })),
    release: jest.fn(),
  };
  jest.mocked(AudioModule.AudioRecorder).mockReturnValue(nativeRecorder as never);
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValue({ granted: true } as never);
  const listeners = { onProgress: jest.fn(), onFinish: jest.fn() };
  return { nativeRecorder, listeners, emitStatus, emitAppState: mockAppState() };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('records mono AAC', async () => {
  await recorder.startRecording(setUp().listeners);
  const format = Platform.OS === 'ios' ? { outputFormat: 'aac ' } : { audioEncoder: 'aac' };
  expect(AudioModule.AudioRecorder).toHaveBeenLastCalledWith(
    expect.objectContaining({ numberOfChannels: 1, ...format }),
  );
});

it('limits the recording to 180 seconds', async () => {
  const { nativeRecorder, listeners } = setUp();
  await recorder.startRecording(listeners);
  expect(nativeRecorder.record).toHaveBeenCalledWith({ forDuration: 180 });
});

it('reports the elapsed time and the level', async () => {
  const { listeners } = setUp();
  await recorder.startRecording(listeners);
  jest.advanceTimersByTime(100);
  expect(listeners.onProgress).toHaveBeenCalledWith({ elapsedMs: 4200, level: 0.5 });
});

it('keeps the duration when the native recorder stops by itself', async () => {
  const { nativeRecorder, listeners, emitStatus } = setUp();
  nativeRecorder.getStatus
    .mockReturnValueOnce({ durationMillis: 180_040 })
    .mockReturnValue({ durationMillis: 0 });
  await recorder.startRecording(listeners);
  jest.advanceTimersByTime(200);
  emitStatus(FINISHED_STATUS);
  expect(listeners.onFinish).toHaveBeenCalledWith(expect.objectContaining({ durationMs: 180_000 }));
});

it('keeps the clip when the app goes to the background', async () => {
  const { listeners, emitAppState } = setUp();
  await recorder.startRecording(listeners);
  emitAppState('background');
  expect(listeners.onFinish.mock.calls).toMatchObject([
    [{ kind: 'recorded', file: { uri: FINISHED_STATUS.url } }],
  ]);
});

it('finishes once when stopped twice', async () => {
  const { listeners } = setUp();
  const { stop } = (await recorder.startRecording(listeners)) as { stop(): void };
  stop();
  stop();
  expect(listeners.onFinish).toHaveBeenCalledTimes(1);
});

it('reports a recording that ends with an error', async () => {
  const { listeners, emitStatus } = setUp();
  await recorder.startRecording(listeners);
  emitStatus({ isFinished: true, hasError: true, url: null });
  expect(listeners.onFinish).toHaveBeenCalledWith({ kind: 'failed' });
});

it('reports a denied microphone', async () => {
  const { listeners } = setUp();
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValue({ granted: false } as never);
  expect(await recorder.startRecording(listeners)).toEqual({ kind: 'denied' });
});

it('reports a microphone that is in use', async () => {
  const { nativeRecorder, listeners } = setUp();
  nativeRecorder.prepareToRecordAsync.mockRejectedValue(new Error('Failed to configure audio session'));
  expect(await recorder.startRecording(listeners)).toEqual({ kind: 'failed' });
});
