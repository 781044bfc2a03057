import type {
  AudioPlayer,
  Permission,
  Recorder,
  RecordingListeners,
  RecordingProgress,
  RecordingResult,
} from '@/shared/device';

import { FAKE_AUDIO } from './files';

const DURATION_MS = 5000;

export function createFakeRecorder(permission: Permission) {
  let activeListeners: RecordingListeners | null = null;

  function finishRecording(
    result: RecordingResult = { kind: 'recorded', file: FAKE_AUDIO, durationMs: DURATION_MS },
  ): void {
    const listeners = activeListeners;
    activeListeners = null;
    listeners?.onFinish(result);
  }

  const recorder: Recorder = {
    getPermission: permission.getPermission,
    async startRecording(listeners) {
      if ((await permission.requestPermission()) !== 'granted') return { kind: 'denied' };
      activeListeners = listeners;
      return { kind: 'started', stop: () => finishRecording() };
    },
  };

  const emitRecordingProgress = (progress: RecordingProgress) => activeListeners?.onProgress(progress);
  return { recorder, controls: { finishRecording, emitRecordingProgress } };
}

export function createFakeAudioPlayer(): AudioPlayer {
  return {
    load: (_uri, onStatus) => ({
      play: () => onStatus({ isPlaying: true, positionMs: 0, durationMs: DURATION_MS }),
      pause: () => onStatus({ isPlaying: false, positionMs: 0, durationMs: DURATION_MS }),
      release() {},
    }),
  };
}
