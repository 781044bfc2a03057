import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsLargeText } from '../layout/large-text';
import { Icon, type IconName } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import type { PressHandler } from '../primitives/usePressGuard';

interface ChipProps {
  label: string;
  onPress: PressHandler;
  /** When given, the chip is a checkbox (or a radio, with `role`); otherwise it is a button. */
  isSelected?: boolean;
  role?: 'checkbox' | 'radio' | 'button';
  icon?: IconName;
  trailingIcon?: IconName;
  'aria-label'?: string;
}

export function Chip({
  label,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  icon,
  trailingIcon,
  ...props
}: ChipProps) {
  const isLargeText = useIsLargeText();
  const color = isSelected ? 'canvas' : 'primary';
  return (
    <Pressable
      {...props}
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      className="min-h-11 max-w-full justify-center py-1"
    >
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
        )}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="label" color={color} numberOfLines={isLargeText ? 2 : 1} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Pressable>
  );
}

/** One line of chips that scrolls under the screen's gutters, or, with isWrapping, several lines. */
export function ChipRow({ children, isWrapping }: { children: ReactNode; isWrapping?: boolean }) {
  if (isWrapping) return <View className="flex-row flex-wrap gap-x-1.5">{children}</View>;
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1.5 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
