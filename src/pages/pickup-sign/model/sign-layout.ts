import { containsChinese } from '@/shared/lib/text';

export interface Size {
  width: number;
  height: number;
}

/** Leaves room for descenders and accents, which Android clips at the line box. */
export const LINE_HEIGHT_RATIO = 1.2;

const MIN_FONT_SIZE = 8;
const FONT_SIZE_STEP = 0.97;
/** A Chinese name with its title has at most this many characters, and is never split. */
const MAX_UNBROKEN_CHINESE_LENGTH = 7;

/** In ems, for Inter Bold and a full-width system font. */
function estimateCharacterWidth(character: string): number {
  if (character >= '\u2E80') return 1;
  if (/[MWmw]/.test(character)) return 0.9;
  if (/[frt]/.test(character)) return 0.38;
  if (/[\sIijl.,'’]/.test(character)) return 0.28;
  return /[A-Z]/.test(character) ? 0.7 : 0.58;
}

interface Segment {
  /** Ends with a space if one follows it. */
  text: string;
  widthEm: number;
}

function estimateWidthEm(text: string): number {
  return [...text].reduce((sum, character) => sum + estimateCharacterWidth(character), 0);
}

/** Splits a paragraph wherever a line may break. */
function listSegments(paragraph: string): Segment[] {
  return paragraph
    .trim()
    .split(/\s+/)
    .flatMap((word) => {
      const isBreakable = containsChinese(word) && word.length > MAX_UNBROKEN_CHINESE_LENGTH;
      return isBreakable ? (`${word} `.match(/(?:[!-~]+|\S)[、。，！？）]* ?/gu) ?? []) : [`${word} `];
    })
    .map((text) => ({ text, widthEm: estimateWidthEm(text.trimEnd()) }));
}

function wrapSegments(segments: readonly Segment[], maxWidthEm: number): Segment[] {
  const lines: Segment[] = [];
  for (const segment of segments) {
    const line = lines.at(-1);
    const spaceEm = line?.text.endsWith(' ') ? estimateCharacterWidth(' ') : 0;
    if (line && line.widthEm + spaceEm + segment.widthEm <= maxWidthEm) {
      line.text += segment.text;
      line.widthEm += spaceEm + segment.widthEm;
    } else {
      lines.push({ ...segment });
    }
  }
  return lines;
}

/** Breaks `text` into the lines that allow the largest type in `area`. Typed line breaks are kept. */
export function breakSignLines(text: string, area: Size): string[] {
  const paragraphs = text
    .split('\n')
    .filter((paragraph) => paragraph.trim() !== '')
    .map(listSegments);
  for (let fontSize = area.height / LINE_HEIGHT_RATIO; ; fontSize *= FONT_SIZE_STEP) {
    const maxWidthEm = area.width / fontSize;
    const lines = paragraphs.flatMap((segments) => wrapSegments(segments, maxWidthEm));
    const fitsHeight = lines.length * fontSize * LINE_HEIGHT_RATIO <= area.height;
    const fitsWidth = lines.every(({ widthEm }) => widthEm <= maxWidthEm);
    if ((fitsHeight && fitsWidth) || fontSize <= MIN_FONT_SIZE)
      return lines.map((line) => line.text.trimEnd());
  }
}

/** The font size at which a block that measures `block` at `measuredFontSize` fills `area`. */
export function scaleFontSize(measuredFontSize: number, block: Size, area: Size): number {
  // Glyph advances are rounded, so they do not scale exactly.
  const safetyRatio = 0.98;
  const scale = Math.min(area.width / block.width, area.height / block.height);
  return Math.max(Math.floor(measuredFontSize * scale * safetyRatio), 1);
}
