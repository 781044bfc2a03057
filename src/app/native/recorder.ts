import {
  AudioModule,
  AudioQuality,
  type AudioRecorder,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  type RecordingOptions,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

import { MAX_RECORDING_MS, type Recorder, type RecordingListeners } from '@/shared/device';

import { appLifecycle } from './app-lifecycle';
import { describeFile } from './files';

const PROGRESS_INTERVAL_MS = 100;
const SILENCE_DB = -60;

const RECORDING_OPTIONS: Partial<RecordingOptions> = {
  extension: '.m4a',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  // Unlike useAudioRecorder, the native constructor takes the platform's options at the top level.
  ...(Platform.OS === 'ios'
    ? { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH }
    : { outputFormat: 'mpeg4', audioEncoder: 'aac' }),
};

function toLevel(decibels = SILENCE_DB): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DB));
}

function releaseRecorder(audioRecorder: AudioRecorder): void {
  audioRecorder.release();
  // While recording is allowed, iOS keeps the audio session in its play-and-record category.
  void setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
}

/** Returns the function that stops the recording. */
function monitorRecording(audioRecorder: AudioRecorder, listeners: RecordingListeners): () => void {
  // The native duration returns to 0 when the recording stops.
  let elapsedMs = 0;
  let isStopRequested = false;

  const timer = setInterval(() => {
    const { durationMillis, metering } = audioRecorder.getStatus();
    elapsedMs = Math.min(Math.max(elapsedMs, durationMillis), MAX_RECORDING_MS);
    listeners.onProgress({ elapsedMs, level: toLevel(metering) });
  }, PROGRESS_INTERVAL_MS);

  // expo-audio only pauses in the background, and an unfinished MP4 file is lost with the process.
  const unsubscribe = appLifecycle.subscribe((visibility) => {
    if (visibility === 'background') stopRecording();
  });

  const subscription = audioRecorder.addListener('recordingStatusUpdate', ({ isFinished, hasError, url }) => {
    if (isFinished) finishRecording(hasError ? null : url);
  });

  function stopRecording(): void {
    if (isStopRequested) return;
    isStopRequested = true;
    audioRecorder.stop().catch(() => finishRecording(null));
  }

  function finishRecording(uri: string | null): void {
    isStopRequested = true;
    clearInterval(timer);
    unsubscribe();
    subscription.remove();
    releaseRecorder(audioRecorder);
    listeners.onFinish(
      uri
        ? { kind: 'recorded', file: describeFile(uri, 'audio/mp4'), durationMs: elapsedMs }
        : { kind: 'failed' },
    );
  }

  return stopRecording;
}

export const recorder: Recorder = {
  getPermission: async () => (await getRecordingPermissionsAsync()).status,
  requestPermission: async () => (await requestRecordingPermissionsAsync()).status,
  async startRecording(listeners) {
    if (!(await requestRecordingPermissionsAsync()).granted) return { kind: 'denied' };

    let audioRecorder: AudioRecorder | undefined;
    try {
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      audioRecorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
      await audioRecorder.prepareToRecordAsync();
      audioRecorder.record({ forDuration: MAX_RECORDING_MS / 1000 });
      return { kind: 'started', stop: monitorRecording(audioRecorder, listeners) };
    } catch {
      if (audioRecorder) releaseRecorder(audioRecorder);
      return { kind: 'failed' };
    }
  },
};
