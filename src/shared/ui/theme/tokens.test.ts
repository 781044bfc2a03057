import type { ColorName } from './theme';
import tokens from './tokens.json';

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ['muted', 'canvas'],
  ['muted', 'strong'],
  ['muted', 'hairline'],
  ['muted', 'warning-tint'],
  ['muted', 'accent-tint'],
  ['primary', 'raised'],
  ['accent', 'raised'],
  ['accent', 'accent-tint'],
  ['on-accent', 'accent'],
  ['success', 'success-tint'],
  ['warning', 'warning-tint'],
  ['danger', 'danger-tint'],
  ['canvas', 'danger'],
  ['hero-muted', 'hero'],
  ['hero-accent', 'hero'],
  ['on-hero', 'hero-tint'],
];

/** Relative luminance as defined by WCAG 2. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

describe.each(Object.entries(tokens.colors))('the %s scheme', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of at least 4.5', (text, background) => {
    const luminances = [text, background].map((name) => getLuminance(colors[name]) + 0.05);
    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
