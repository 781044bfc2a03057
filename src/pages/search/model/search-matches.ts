import { stripFlightZeros } from '@/entities/trip';
import { findFoldedRanges, type TextRange } from '@/shared/lib/text';

import type { SearchTerm } from './search-trips';

const EXCERPT_LEAD_LENGTH = 16;

export function findMatches(text: string, terms: readonly SearchTerm[]): TextRange[] {
  return terms.flatMap((term) => {
    const variants = [term.text, stripFlightZeros(term.text), term.phoneDigits ?? ''];
    return (
      variants.map((variant) => findFoldedRanges(text, variant)).find((ranges) => ranges.length > 0) ?? []
    );
  });
}

/** The first of `texts` that matches, cut to start just before the match. */
export function findExcerpt(texts: readonly (string | null)[], terms: readonly SearchTerm[]): string | null {
  for (const text of texts) {
    const [match] = text ? findMatches(text, terms) : [];
    if (!text || !match) continue;
    const start = match.start - EXCERPT_LEAD_LENGTH;
    return start > 0 ? `…${text.slice(start)}` : text;
  }
  return null;
}
