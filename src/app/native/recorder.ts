import {
  AudioModule,
  AudioQuality,
  type AudioRecorder,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  type RecordingOptions,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

import { MAX_RECORDING_MS, type Recorder, type RecordingListeners } from '@/shared/device';

import { appLifecycle } from './app-lifecycle';
import { describeFile } from './files';
import { createPermission } from './permission';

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

const microphonePermission = createPermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync);

function toLevel(decibels = SILENCE_DB): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DB));
}

/** Lets other apps resume their audio, and leaves the play-and-record category of iOS. */
function restoreAudioSession(): void {
  // On Android, this call would disable the app's own playback.
  if (Platform.OS === 'ios') setIsAudioActiveAsync(false).catch(() => {});
  setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }).catch(() => {});
}

/** Returns the function that stops the recording. */
function monitorRecording(audioRecorder: AudioRecorder, listeners: RecordingListeners): () => void {
  // The native duration returns to 0 when the recording stops.
  let elapsedMs = 0;
  let state: 'recording' | 'stopping' | 'finished' = 'recording';

  const timer = setInterval(() => {
    const { durationMillis, metering } = audioRecorder.getStatus();
    elapsedMs = Math.min(Math.max(elapsedMs, durationMillis), MAX_RECORDING_MS);
    listeners.onProgress({ elapsedMs, level: toLevel(metering) });
    // A phone call pauses the recorder without an event, and expo-audio resumes it without the time limit.
    if (!audioRecorder.isRecording) stopRecording();
  }, PROGRESS_INTERVAL_MS);

  // expo-audio only pauses in the background, and an unfinished MP4 file is lost with the process.
  const unsubscribe = appLifecycle.subscribe((visibility) => {
    if (visibility === 'background') stopRecording();
  });

  const subscription = audioRecorder.addListener('recordingStatusUpdate', ({ isFinished, hasError, url }) => {
    if (isFinished) finishRecording(hasError ? null : url);
  });

  function stopRecording(): void {
    if (state !== 'recording') return;
    state = 'stopping';
    audioRecorder.stop().catch(() => finishRecording(null));
  }

  function finishRecording(uri: string | null): void {
    if (state === 'finished') return;
    state = 'finished';
    clearInterval(timer);
    unsubscribe();
    subscription.remove();
    audioRecorder.release();
    restoreAudioSession();
    listeners.onFinish(
      uri
        ? { kind: 'recorded', file: describeFile(uri, 'audio/mp4'), durationMs: elapsedMs }
        : { kind: 'failed' },
    );
  }

  return stopRecording;
}

export const recorder: Recorder = {
  getPermission: microphonePermission.getPermission,
  async startRecording(listeners) {
    if ((await microphonePermission.requestPermission()) !== 'granted') return { kind: 'denied' };

    let audioRecorder: AudioRecorder | undefined;
    try {
      // By default, music from another app keeps playing into the microphone.
      await setAudioModeAsync({
        allowsRecording: true,
        playsInSilentMode: true,
        interruptionMode: 'doNotMix',
      });
      audioRecorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
      await audioRecorder.prepareToRecordAsync();
      audioRecorder.record({ forDuration: MAX_RECORDING_MS / 1000 });
      // On iOS, `record` returns normally when the recording could not start.
      if (!audioRecorder.isRecording) throw new Error('AudioRecorder.record did not start the recording');
      return { kind: 'started', stop: monitorRecording(audioRecorder, listeners) };
    } catch {
      audioRecorder?.release();
      restoreAudioSession();
      return { kind: 'failed' };
    }
  },
};
