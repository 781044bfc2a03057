import { useEffect, useRef, useState } from 'react';

import { useApiClient } from '@/shared/api';
import { useDeviceServices } from '@/shared/device';

import { requestExtraction, type ExtractionResult } from '../api/request-extraction';
import type { ExtractionInput } from './extraction-input';

interface OrderExtraction {
  /** The uploaded share from 0 to 1, which stays 1 while the server reads; null when idle. */
  progress: number | null;
  /** Cancels an earlier request. Never rejects. */
  extract(input: ExtractionInput): Promise<ExtractionResult>;
  cancel(): void;
}

/** Runs one extraction at a time, and cancels it on unmount. */
export function useOrderExtraction(): OrderExtraction {
  const services = useDeviceServices();
  const client = useApiClient();
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function extract(input: ExtractionInput): Promise<ExtractionResult> {
    const captureTime = { capturedAt: Date.now(), timeZone: services.getLocale().timeZone };
    controllerRef.current?.abort();
    const controller = new AbortController();
    controllerRef.current = controller;
    const { signal } = controller;
    const updateProgress = (value: number | null) => {
      if (!signal.aborted) setProgress(value);
    };

    updateProgress(input.kind === 'text' ? 1 : 0);
    const result = await requestExtraction(services, input, captureTime, {
      client,
      signal,
      onUploadProgress: input.kind === 'text' ? undefined : updateProgress,
    });
    updateProgress(null);
    return signal.aborted ? { kind: 'cancelled' } : result;
  }

  function cancel(): void {
    controllerRef.current?.abort();
    setProgress(null);
  }

  return { progress, extract, cancel };
}
