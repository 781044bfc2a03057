import type { ReactNode } from 'react';

import type { TextRange } from '@/shared/lib/text';

import { Text, type TextProps } from '../primitives/Text';
import { type Tone, TONE_BACKGROUNDS, TONE_COLORS } from '../theme/tones';

export type HighlightRange = TextRange & { tone?: Tone };

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** In any order. Where two overlap, the one that starts first wins. */
  ranges: readonly HighlightRange[];
}

export function HighlightedText({ text, ranges, ...props }: HighlightedTextProps) {
  const parts: ReactNode[] = [];
  let offset = 0;
  for (const { start, end, tone = 'accent' } of [...ranges].sort((left, right) => left.start - right.start)) {
    const visibleStart = Math.max(start, offset);
    if (end <= visibleStart) continue;
    parts.push(
      text.slice(offset, visibleStart),
      <Text key={visibleStart} weight="semibold" color={TONE_COLORS[tone]} className={TONE_BACKGROUNDS[tone]}>
        {text.slice(visibleStart, end)}
      </Text>,
    );
    offset = end;
  }
  return (
    <Text {...props}>
      {parts}
      {text.slice(offset)}
    </Text>
  );
}
