import { MAX_RECORDING_MS, type Recorder, type RecordingListeners } from '@/shared/device';

import { toLocalFile } from './files';
import { createBrowserPermission } from './permissions';

const PROGRESS_INTERVAL_MS = 100;

function createLevelMeter(context: AudioContext, stream: MediaStream): () => number {
  const analyser = context.createAnalyser();
  const samples = new Float32Array(analyser.fftSize);
  context.createMediaStreamSource(stream).connect(analyser);
  return () => {
    analyser.getFloatTimeDomainData(samples);
    return Math.min(1, Math.max(...samples.map(Math.abs)));
  };
}

function recordStream(stream: MediaStream, { onProgress, onFinish }: RecordingListeners): () => void {
  // The server does not accept WebM, which is the browsers' default.
  const [mimeType, name] = MediaRecorder.isTypeSupported('audio/mp4')
    ? ['audio/mp4', 'recording.m4a']
    : ['audio/ogg', 'recording.ogg'];
  const recorder = new MediaRecorder(stream, { mimeType });
  const context = new AudioContext();
  const getLevel = createLevelMeter(context, stream);
  const startedAtMs = performance.now();
  const getElapsedMs = () => Math.min(performance.now() - startedAtMs, MAX_RECORDING_MS);

  const timer = setInterval(() => {
    onProgress({ elapsedMs: getElapsedMs(), level: getLevel() });
    if (getElapsedMs() === MAX_RECORDING_MS) recorder.stop();
  }, PROGRESS_INTERVAL_MS);

  recorder.addEventListener('dataavailable', ({ data }) => {
    clearInterval(timer);
    stream.getTracks().forEach((track) => track.stop());
    void context.close();
    const file = toLocalFile(new File([data], name, { type: mimeType }));
    onFinish(data.size > 0 ? { kind: 'recorded', file, durationMs: getElapsedMs() } : { kind: 'failed' });
  });
  recorder.start();
  return () => recorder.stop();
}

export function createBrowserRecorder(): Recorder {
  const permission = createBrowserPermission('microphone');
  return {
    getPermission: permission.getPermission,
    async startRecording(listeners) {
      if ((await permission.requestPermission()) !== 'granted') return { kind: 'denied' };
      try {
        const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
        return { kind: 'started', stop: recordStream(stream, listeners) };
      } catch (error) {
        return { kind: error instanceof Error && error.name === 'NotAllowedError' ? 'denied' : 'failed' };
      }
    },
  };
}
