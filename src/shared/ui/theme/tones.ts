import type { ColorName } from './theme';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const TONE_BACKGROUNDS: Record<Tone, string> = {
  neutral: 'bg-strong',
  accent: 'bg-accent-tint',
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
};

export const TONE_COLORS = {
  neutral: 'muted',
  accent: 'accent',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
} as const satisfies Record<Tone, ColorName>;
