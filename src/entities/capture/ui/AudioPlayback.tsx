import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';

import { useDeviceServices, type Playback, type PlaybackStatus } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { SECOND_MS } from '@/shared/lib/time';
import { IconButton, ProgressBar, Text } from '@/shared/ui';

const INITIAL_STATUS: PlaybackStatus = { isPlaying: false, positionMs: 0, durationMs: 0 };

/** 84000 becomes "1:24". */
export function formatAudioTime(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / SECOND_MS);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

interface AudioPlaybackProps {
  uri: string;
  /** Shown until the player has read the file's own duration. */
  durationMs?: number;
  onDuration?: (durationMs: number) => void;
}

export function AudioPlayback({ uri, durationMs = 0, onDuration }: AudioPlaybackProps) {
  const { t } = useTranslation('playback');
  const { audioPlayer } = useDeviceServices();
  const playbackRef = useRef<Playback | null>(null);
  const [status, setStatus] = useState(INITIAL_STATUS);
  const reportDuration = useEffectEvent((loadedMs: number) => onDuration?.(loadedMs));

  useEffect(() => {
    const playback = audioPlayer.load(uri, setStatus);
    playbackRef.current = playback;
    return () => {
      playback.release();
      setStatus(INITIAL_STATUS);
    };
  }, [audioPlayer, uri]);

  useEffect(() => {
    if (status.durationMs > 0) reportDuration(status.durationMs);
  }, [status.durationMs]);

  const totalMs = status.durationMs || durationMs;
  return (
    <View className="flex-row items-center gap-3 self-stretch">
      <IconButton
        icon={status.isPlaying ? 'pause' : 'play'}
        label={t(status.isPlaying ? 'pause' : 'play')}
        variant="plain"
        color="on-accent"
        className="bg-accent"
        onPress={() => (status.isPlaying ? playbackRef.current?.pause() : playbackRef.current?.play())}
      />
      <ProgressBar label={t('position')} fraction={status.positionMs / totalMs} className="flex-1" />
      <Text variant="label" color="muted" isTabular>
        {`${formatAudioTime(status.positionMs)} / ${formatAudioTime(totalMs)}`}
      </Text>
    </View>
  );
}
