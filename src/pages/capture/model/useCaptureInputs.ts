import { useState } from 'react';

import type { CaptureKind } from '@/entities/capture';
import { findInputProblem, type ExtractionInput } from '@/features/order-extraction';
import type { IncomingShare, LocalFile } from '@/shared/device';

export interface AudioClip {
  file: LocalFile;
  durationMs?: number;
  isImported?: boolean;
}

interface Inputs {
  tab: CaptureKind;
  text: string;
  image: LocalFile | null;
  audio: AudioClip | null;
  /** The text is being dictated in place of a recording that could not be transcribed. */
  isDictating: boolean;
}

/** What the open tab submits. */
export interface Submission {
  input: ExtractionInput;
  /** The file to keep with the capture. */
  attachment: { kind: 'image' | 'audio'; file: LocalFile } | null;
  /** The update that removes the submitted inputs. */
  reset: Partial<Inputs>;
}

function getSubmission({ tab, text, image, audio, isDictating }: Inputs): Submission | null {
  if (tab === 'image') {
    const input = image && { kind: tab, file: image };
    return input && { input, attachment: input, reset: { image: null } };
  }
  const audioInput = audio && { kind: 'audio' as const, ...audio };
  const audioReset = { audio: null, isDictating: false };
  if (tab === 'audio') return audioInput && { input: audioInput, attachment: audioInput, reset: audioReset };
  if (text.trim() === '') return null;
  return {
    input: { kind: tab, text },
    attachment: isDictating ? audioInput : null,
    reset: { text: '', ...(isDictating && audioReset) },
  };
}

function hasContent({ text, image, audio }: Inputs): boolean {
  return text.trim() !== '' || image !== null || audio !== null;
}

/** Each tab keeps its input while another one is open. */
export function useCaptureInputs(share: IncomingShare | undefined) {
  const [inputs, setInputs] = useState<Inputs>({
    tab: share?.kind ?? 'text',
    text: share?.kind === 'text' ? share.text : '',
    image: share?.kind === 'image' ? share.file : null,
    audio: null,
    isDictating: false,
  });
  const submission = getSubmission(inputs);
  return {
    ...inputs,
    submission,
    problem: submission && findInputProblem(submission.input),
    hasContent: hasContent(inputs),
    hasUnsubmittedContent: hasContent({ ...inputs, ...submission?.reset }),
    update: (update: Partial<Inputs>) => setInputs((current) => ({ ...current, ...update })),
  };
}

export type CaptureInputs = ReturnType<typeof useCaptureInputs>;
