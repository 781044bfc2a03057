import { ApiError, extractOrders, type ExtractRequest, type RequestOptions } from '@/shared/api';
import type { DeviceServices } from '@/shared/device';

import { classifyApiError, type ExtractionFailure } from '../model/extraction-failure';
import { findInputProblem, type ExtractionInput } from '../model/extraction-input';
import { fromExtractResponse, type Extraction } from './wire-format';

const EXTRACTION_TIMEOUT_MS = 30_000;

/** An `extracted` result has at least one order. */
export type ExtractionResult =
  | ({ kind: 'extracted' } & Extraction)
  | { kind: 'failed'; failure: ExtractionFailure }
  | { kind: 'cancelled' };

interface CaptureTime {
  capturedAt: number;
  timeZone: string;
}

async function createRequest(
  { files, getLocale }: DeviceServices,
  input: ExtractionInput,
  { capturedAt, timeZone }: CaptureTime,
): Promise<ExtractRequest> {
  const content =
    input.kind === 'text' ? { text: input.text } : { [input.kind]: await files.createUploadPart(input.file) };
  return {
    ...content,
    timeZone,
    locale: getLocale().languageTag,
    capturedAt: new Date(capturedAt).toISOString(),
  };
}

/** Never rejects. */
export async function requestExtraction(
  services: DeviceServices,
  input: ExtractionInput,
  captureTime: CaptureTime,
  options: Omit<RequestOptions, 'timeoutMs'>,
): Promise<ExtractionResult> {
  const problem = findInputProblem(input);
  if (problem) return { kind: 'failed', failure: problem };
  try {
    const request = await createRequest(services, input, captureTime);
    const extraction = fromExtractResponse(
      await extractOrders(request, { ...options, timeoutMs: EXTRACTION_TIMEOUT_MS }),
    );
    if (extraction.orders.length === 0) return { kind: 'failed', failure: 'no_order' };
    return { kind: 'extracted', ...extraction };
  } catch (error) {
    if (options.signal?.aborted) return { kind: 'cancelled' };
    if (error instanceof ApiError) return { kind: 'failed', failure: classifyApiError(error) };
    services.crashReporting.captureError(error);
    return { kind: 'failed', failure: 'extraction_failed' };
  }
}
