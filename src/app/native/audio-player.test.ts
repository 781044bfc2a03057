import { createAudioPlayer } from 'expo-audio';

import { audioPlayer } from './audio-player';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function loadClip() {
  const player = { addListener: jest.fn(), pause: jest.fn(), seekTo: jest.fn() };
  const onStatus = jest.fn();
  jest.mocked(createAudioPlayer).mockReturnValue(player as never);
  audioPlayer.load('file:///cache/recording.m4a', onStatus);
  return { player, onStatus, emitStatus: player.addListener.mock.lastCall[1] };
}

it('reports the status in milliseconds', () => {
  const { onStatus, emitStatus } = loadClip();
  emitStatus({ playing: true, currentTime: 1.5, duration: 4 });
  expect(onStatus).toHaveBeenCalledWith({ isPlaying: true, positionMs: 1500, durationMs: 4000 });
});

it('rewinds at the end', () => {
  const { player, emitStatus } = loadClip();
  emitStatus({ didJustFinish: true, currentTime: 4, duration: 4 });
  expect(player.seekTo).toHaveBeenCalledWith(0);
});

it('leaves the audio session active for a recording that replaces the clip', () => {
  loadClip();
  expect(jest.mocked(createAudioPlayer).mock.lastCall?.[1]).toMatchObject({ keepAudioSessionActive: true });
});
