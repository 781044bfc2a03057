import type { LocalFile } from '@/shared/device';

import type { ExtractionFailure } from './extraction-failure';

export const MAX_TEXT_LENGTH = 20_000;
const BYTES_PER_MB = 1024 * 1024;
const MAX_IMAGE_BYTES = 10 * BYTES_PER_MB;
const MAX_AUDIO_BYTES = 20 * BYTES_PER_MB;
/** Three minutes, with the few seconds that an encoder can add. */
const MAX_AUDIO_DURATION_MS = 185_000;

export type ExtractionInput =
  | { kind: 'text'; text: string }
  | { kind: 'image'; file: LocalFile }
  /** `durationMs` is absent until the file has been loaded for playback. */
  | { kind: 'audio'; file: LocalFile; durationMs?: number };

/** The reason that the server would refuse `input` for, as far as the phone can tell. */
export function findInputProblem(input: ExtractionInput): ExtractionFailure | null {
  switch (input.kind) {
    case 'text':
      if (input.text.trim() === '') return 'no_order';
      return input.text.length > MAX_TEXT_LENGTH ? 'text_too_long' : null;
    case 'image':
      if (input.file.sizeBytes === 0) return 'image_corrupt';
      return input.file.sizeBytes > MAX_IMAGE_BYTES ? 'image_too_large' : null;
    case 'audio':
      if (input.file.sizeBytes === 0) return 'audio_empty';
      if ((input.durationMs ?? 0) > MAX_AUDIO_DURATION_MS) return 'audio_too_long';
      return input.file.sizeBytes > MAX_AUDIO_BYTES ? 'audio_too_large' : null;
  }
}
