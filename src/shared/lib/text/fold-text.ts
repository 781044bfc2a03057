/** UTF-16 offsets; start is inclusive and end is exclusive. */
export type TextRange = { start: number; end: number };

const INVISIBLE_CHARACTERS = /[\s\u200B-\u200D]/g;
const CHARACTER_WITH_MARKS = /[^][\u0300-\u036F\u3099\u309A\uFF9E\uFF9F]*/gu;

/** Returns the key for search and name identity. It ignores width, case, whitespace and 臺/台. */
export function foldText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/臺/g, '台')
    .replace(/[‘’]/g, "'");
}

export function isSameText(first: string, second: string): boolean {
  return foldText(first) === foldText(second);
}

/** Returns the ranges of the original text whose folded form equals the folded query. */
export function findFoldedRanges(text: string, query: string): TextRange[] {
  const foldedQuery = foldText(query);
  if (!foldedQuery) return [];

  let foldedText = '';
  const sourceRanges: TextRange[] = [];
  for (const { 0: character, index } of text.matchAll(CHARACTER_WITH_MARKS)) {
    foldedText += foldText(character);
    while (sourceRanges.length < foldedText.length) {
      sourceRanges.push({ start: index, end: index + character.length });
    }
  }

  const ranges: TextRange[] = [];
  let matchIndex = foldedText.indexOf(foldedQuery);
  while (matchIndex >= 0) {
    const first = sourceRanges[matchIndex];
    const last = sourceRanges[matchIndex + foldedQuery.length - 1];
    if (first && last) ranges.push({ start: first.start, end: last.end });
    matchIndex = foldedText.indexOf(foldedQuery, matchIndex + foldedQuery.length);
  }
  return ranges;
}
