import { clsx } from 'clsx';

import { Icon, type IconName } from '../primitives/Icon';
import { Pressable, type PressableProps } from '../primitives/Pressable';
import { Spinner } from '../primitives/Spinner';
import { Text, type TextColor } from '../primitives/Text';
import { type PressHandler, usePressGuard } from '../primitives/usePressGuard';

const VARIANTS = {
  primary: { className: 'bg-accent', color: 'on-accent' },
  secondary: { className: 'border border-border bg-card', color: 'primary' },
  soft: { className: 'bg-strong', color: 'primary' },
  danger: { className: 'bg-danger', color: 'canvas' },
  dangerSoft: { className: 'bg-danger-tint', color: 'danger' },
  text: { className: '', color: 'accent' },
  heroPrimary: { className: 'bg-on-hero', color: 'hero' },
  heroSecondary: { className: 'bg-hero-tint', color: 'on-hero' },
} satisfies Record<string, { className: string; color: TextColor }>;

interface ButtonProps extends Pick<PressableProps, 'className' | 'aria-label' | 'testID'> {
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof VARIANTS;
  /** `pill` is a small button with round ends. */
  size?: 'regular' | 'small' | 'pill';
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  /** Implied while the promise returned by onPress is pending. */
  isLoading?: boolean;
}

const SIZES = {
  regular: { className: 'min-h-[52px] gap-2 rounded-control', padding: 'px-4', text: 'button', iconSize: 20 },
  small: { className: 'min-h-11 gap-1.5 rounded-control', padding: 'px-3', text: 'callout', iconSize: 17 },
  pill: { className: 'min-h-11 gap-1.5 rounded-full', padding: 'px-3.5', text: 'label', iconSize: 17 },
} as const;

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = variant === 'text' ? 'small' : 'regular',
  icon,
  trailingIcon,
  isDisabled = false,
  isLoading = false,
  className,
  ...props
}: ButtonProps) {
  const { handlePress, isPending } = usePressGuard(onPress);
  const isBusy = isLoading || isPending;
  const isGreyed = isDisabled && !variant.startsWith('hero');
  const color = isGreyed ? 'muted' : VARIANTS[variant].color;
  const metrics = SIZES[size];
  return (
    <Pressable
      aria-label={label}
      {...props}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      className={clsx(
        'min-w-11 flex-row items-center justify-center py-2',
        metrics.className,
        variant !== 'text' && [metrics.padding, isGreyed ? 'bg-hairline' : VARIANTS[variant].className],
        isDisabled && !isGreyed && 'opacity-50',
        className,
      )}
    >
      {isBusy ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon name={icon} size={metrics.iconSize} color={color} />
      )}
      <Text variant={metrics.text} weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={metrics.iconSize} color={color} />}
    </Pressable>
  );
}
