import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import type { PressHandler } from '../primitives/usePressGuard';
import { SHADOWS } from '../theme/theme';

const VARIANT_CLASSES = {
  raised: 'rounded-card border border-hairline bg-card',
  outlined: 'rounded-card border border-hairline bg-card',
  selected: 'rounded-card border border-accent bg-card',
  dashed: 'rounded-card border border-dashed border-border',
  soft: 'rounded-control bg-soft',
  tinted: 'rounded-control bg-accent-tint',
};

interface CardProps extends Omit<ViewProps, 'style'> {
  variant?: keyof typeof VARIANT_CLASSES;
  /** A small grey heading, with titleAccessory at its end. */
  title?: string;
  titleAccessory?: ReactNode;
  /** Removes the padding. */
  isFlush?: boolean;
  /** Makes the whole card one button, which must not contain other controls. */
  onPress?: PressHandler;
}

export function Card({
  variant = 'raised',
  title,
  titleAccessory,
  isFlush,
  onPress,
  className,
  children,
  ...props
}: CardProps) {
  const containerProps = {
    ...props,
    className: clsx(VARIANT_CLASSES[variant], !isFlush && 'p-3.5', className),
    style: variant === 'raised' || variant === 'selected' ? SHADOWS.card : undefined,
    children: (
      <>
        {title ? (
          <View className="mb-2 flex-row flex-wrap items-center justify-between gap-2">
            <Text role="heading" variant="label" color="muted">
              {title}
            </Text>
            {titleAccessory}
          </View>
        ) : null}
        {children}
      </>
    ),
  };
  return onPress ? <Pressable {...containerProps} onPress={onPress} /> : <View {...containerProps} />;
}

/** The navy card. Its content uses the on-hero, hero-muted and hero-accent colours. */
export function HeroCard({ className, ...props }: ViewProps) {
  return <View {...props} className={clsx('rounded-hero bg-hero p-4', className)} />;
}
