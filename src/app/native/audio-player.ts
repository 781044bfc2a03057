import { type AudioPlayerOptions, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioPlayer } from '@/shared/device';

const PLAYER_OPTIONS: AudioPlayerOptions = {
  updateInterval: 200,
  // Otherwise iOS deactivates the audio session 100 ms after `pause`, which ends a recording begun by then.
  keepAudioSessionActive: true,
};

export const audioPlayer: AudioPlayer = {
  load(uri, onStatus) {
    // By default, the iPhone's silent switch mutes playback.
    void setAudioModeAsync({ playsInSilentMode: true });
    const player = createAudioPlayer({ uri }, PLAYER_OPTIONS);

    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.didJustFinish) {
        // expo-audio stays at the end, where `play` does nothing.
        player.pause();
        void player.seekTo(0);
      }
      onStatus({
        isPlaying: status.playing && !status.didJustFinish,
        positionMs: status.currentTime * 1000,
        durationMs: status.duration > 0 ? status.duration * 1000 : 0,
      });
    });

    return {
      play: () => player.play(),
      pause: () => player.pause(),
      release() {
        subscription.remove();
        player.pause();
        player.remove();
        player.release();
      },
    };
  },
};
