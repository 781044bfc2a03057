import type { AudioPlayer } from '@/shared/device';

const STATUS_EVENTS = ['durationchange', 'play', 'pause', 'timeupdate'];

export const browserAudioPlayer: AudioPlayer = {
  load(uri, onStatus) {
    const audio = new Audio(uri);
    const abortController = new AbortController();
    const reportStatus = () =>
      onStatus({
        isPlaying: !audio.paused,
        positionMs: audio.currentTime * 1000,
        durationMs: Number.isFinite(audio.duration) ? audio.duration * 1000 : 0,
      });
    for (const eventName of STATUS_EVENTS) {
      audio.addEventListener(eventName, reportStatus, { signal: abortController.signal });
    }
    return {
      play: () => void audio.play().catch(reportStatus),
      pause: () => audio.pause(),
      release() {
        abortController.abort();
        audio.pause();
      },
    };
  },
};
