import { clsx } from 'clsx';
import { createContext, type Ref, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const WEIGHT_CLASSES = { regular: 'font-regular', semibold: 'font-semibold', bold: 'font-bold' };

const VARIANTS = {
  display: { className: 'text-display tracking-[-1px]', weight: 'bold' },
  amount: { className: 'text-amount tracking-[-0.6px]', weight: 'bold' },
  title: { className: 'text-title tracking-[-0.4px]', weight: 'bold' },
  heading: { className: 'text-heading tracking-[0px]', weight: 'bold' },
  subheading: { className: 'text-subheading tracking-[0px]', weight: 'bold' },
  button: { className: 'text-button tracking-[0px]', weight: 'semibold' },
  body: { className: 'text-body tracking-[0px]', weight: 'regular' },
  callout: { className: 'text-callout tracking-[0px]', weight: 'regular' },
  label: { className: 'text-footnote tracking-[0px]', weight: 'semibold' },
  footnote: { className: 'text-footnote tracking-[0px]', weight: 'regular' },
  caption: { className: 'text-caption tracking-[0px]', weight: 'regular' },
  micro: { className: 'text-micro tracking-[0px]', weight: 'regular' },
} as const;

const COLOR_CLASSES = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  muted: 'text-muted',
  canvas: 'text-canvas',
  accent: 'text-accent',
  'on-accent': 'text-on-accent',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  hero: 'text-hero',
  'on-hero': 'text-on-hero',
  'hero-muted': 'text-hero-muted',
  'hero-accent': 'text-hero-accent',
};

export type TextColor = keyof typeof COLOR_CLASSES;

export interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: TextColor;
  /** Equal-width digits, for columns of times and amounts. */
  isTabular?: boolean;
}

const TABULAR_STYLE = { fontVariant: ['tabular-nums' as const] };
const IsNestedContext = createContext(false);

/** As in the system's own type scales, text that is already large grows less. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof VARIANTS, number>> = {
  display: 1.4,
  amount: 1.4,
  title: 1.4,
};

/** The upper limit of the system's font scale for the Text inside. */
export const MaxFontScaleContext = createContext(2);

/** Defaults to primary body text. A nested Text inherits whatever it does not set. */
export function Text({ variant, weight, color, isTabular, className, style, ...props }: TextProps) {
  const isNested = useContext(IsNestedContext);
  const maxFontScale = useContext(MaxFontScaleContext);
  const variantName = variant ?? (isNested ? undefined : 'body');
  const weightName = weight ?? (variantName && VARIANTS[variantName].weight);
  const colorName = color ?? (isNested ? undefined : 'primary');
  return (
    <IsNestedContext value>
      <NativeText
        maxFontSizeMultiplier={
          variantName && Math.min(maxFontScale, MAX_FONT_SCALES[variantName] ?? Infinity)
        }
        {...props}
        className={clsx(
          variantName && VARIANTS[variantName].className,
          weightName && WEIGHT_CLASSES[weightName],
          colorName && COLOR_CLASSES[colorName],
          className,
        )}
        style={isTabular ? [TABULAR_STYLE, style] : style}
      />
    </IsNestedContext>
  );
}
