import { clsx } from 'clsx';

import { Icon, type IconName } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import type { PressHandler } from '../primitives/usePressGuard';
import type { ColorName } from '../theme/theme';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: PressHandler;
  variant?: 'soft' | 'plain';
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'soft',
  color,
  iconSize = 20,
  isDisabled,
  className,
}: IconButtonProps) {
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        variant === 'soft' && 'bg-strong',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Pressable>
  );
}
