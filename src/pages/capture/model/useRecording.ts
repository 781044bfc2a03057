import { useEffect, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_RECORDING_MS, useDeviceServices, type RecordingResult } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { SECOND_MS } from '@/shared/lib/time';
import { showErrorToast, showToast } from '@/shared/ui';

import type { AudioClip } from './useCaptureInputs';
import { usePermissionDenial } from './usePermissionDenial';

export const LEVEL_COUNT = 42;

export interface Meter {
  elapsedMs: number;
  /** The latest input levels from 0 to 1, oldest first. */
  levels: number[];
}

export interface Recording {
  isRecording: boolean;
  isDenied: boolean;
  /** A separate store, so that ten updates a second render only the meter. */
  meter: StoreApi<Meter>;
  start(): Promise<void>;
  stop(): void;
}

const EMPTY_METER: Meter = { elapsedMs: 0, levels: [] };

interface RecordingOptions {
  /** A recording stops once this is false, even one that was still starting. */
  isEnabled: boolean;
  onRecorded: (clip: AudioClip) => void;
}

export function useRecording({ isEnabled, onRecorded }: RecordingOptions): Recording {
  const { t } = useTranslation('capture');
  const { recorder, haptics, screen } = useDeviceServices();
  const { isDenied, markDenied } = usePermissionDenial('microphone');
  const [meter] = useState(() => createStore<Meter>(() => EMPTY_METER));
  const [session, setSession] = useState<{ stop(): void } | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => void (isMountedRef.current = false);
  }, []);

  // A display that locks would put the app in the background, which ends the recording.
  useEffect(() => {
    if (!session) return;
    const allowSleep = screen.keepAwake();
    return () => {
      allowSleep();
      if (!isMountedRef.current) session.stop();
    };
  }, [session, screen]);

  useEffect(() => {
    if (!isEnabled) session?.stop();
  }, [isEnabled, session]);

  function handleFinish(result: RecordingResult): void {
    setSession(null);
    meter.setState(EMPTY_METER);
    if (!isMountedRef.current) return;
    if (result.kind === 'failed') return showErrorToast(t('voice.failed'));
    onRecorded({ file: result.file, durationMs: result.durationMs });
    if (result.durationMs > MAX_RECORDING_MS - SECOND_MS)
      showToast({ message: t('voice.limitReached'), icon: 'time' });
  }

  async function start(): Promise<void> {
    const result = await recorder.startRecording({
      onProgress: ({ elapsedMs, level }) =>
        meter.setState(({ levels }) => ({ elapsedMs, levels: [...levels, level].slice(-LEVEL_COUNT) })),
      onFinish: handleFinish,
    });
    if (result.kind === 'denied') return markDenied();
    if (result.kind === 'failed') return showErrorToast(t('voice.failed'));
    if (!isMountedRef.current) return result.stop();
    haptics.play('selection');
    setSession(result);
  }

  return { isRecording: session !== null, isDenied, meter, start, stop: () => session?.stop() };
}
