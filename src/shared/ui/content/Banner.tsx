import { clsx } from 'clsx';
import { View } from 'react-native';

import { Button } from '../controls/Button';
import { useIsLargeText } from '../layout/large-text';
import type { Action } from '../primitives/action';
import { Icon, type IconName } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import type { PressHandler } from '../primitives/usePressGuard';
import { type Tone, TONE_BACKGROUNDS, TONE_COLORS } from '../theme/tones';

interface BannerProps {
  icon: IconName;
  title?: string;
  message?: string;
  tone?: Tone;
  /** A verdict: a large icon and title. */
  isProminent?: boolean;
  /** A text button at the end. Use either action or onPress. */
  action?: Action;
  /** Makes the whole banner a button that ends in trailingIcon. */
  onPress?: PressHandler;
  trailingIcon?: IconName;
  className?: string;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'neutral',
  isProminent,
  action,
  onPress,
  trailingIcon = 'chevron-forward',
  className,
}: BannerProps) {
  const isLargeText = useIsLargeText();
  const color = TONE_COLORS[tone];
  const containerProps = {
    className: clsx(
      'flex-row items-center',
      isProminent ? 'gap-3 rounded-card p-3.5' : 'min-h-11 gap-2 rounded-control px-3 py-2.5',
      tone === 'neutral' ? 'bg-soft' : TONE_BACKGROUNDS[tone],
      className,
    ),
    children: (
      <>
        <Icon name={icon} size={isProminent ? 34 : 18} color={color} />
        <View className="flex-1 gap-0.5">
          {title ? (
            <Text
              variant={isProminent ? 'subheading' : 'callout'}
              weight={isProminent ? 'bold' : 'semibold'}
              color={tone === 'neutral' ? 'primary' : color}
            >
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="footnote" color="secondary">
              {message}
            </Text>
          ) : null}
          {action && isLargeText && <Button variant="text" {...action} className="self-start" />}
        </View>
        {action && !isLargeText && <Button variant="text" {...action} className="-my-2.5 max-w-[40%]" />}
        {onPress && <Icon name={trailingIcon} size={16} color="muted" />}
      </>
    ),
  };
  if (onPress) return <Pressable {...containerProps} onPress={onPress} />;
  return <View {...containerProps} role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" />;
}
