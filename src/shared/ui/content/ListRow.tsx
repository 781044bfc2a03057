import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../layout/large-text';
import { Icon, type IconName } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import type { PressHandler } from '../primitives/usePressGuard';
import { TitleBlock } from './TitleBlock';

interface ListRowProps {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  /** Grey text at the end of the row. */
  value?: string;
  /** Content inside the row's pressable area, in place of the chevron. */
  accessory?: ReactNode;
  /** A separate control beside the row's pressable area. */
  trailing?: ReactNode;
  onPress?: PressHandler;
  hasChevron?: boolean;
  isDestructive?: boolean;
  /** When given, the row is a radio button with a check mark. */
  isSelected?: boolean;
  className?: string;
}

const ROW_CLASS = 'min-h-[52px] flex-1 flex-row items-center gap-3 py-3';

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  accessory,
  trailing,
  onPress,
  isDestructive,
  isSelected,
  hasChevron = Boolean(onPress) && isSelected === undefined && !accessory && !trailing && !isDestructive,
  className,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon ? <Icon name={icon} color={isDestructive ? 'danger' : 'muted'} /> : leading}
      <TitleBlock
        title={title}
        subtitle={subtitle}
        footer={isLargeText && value ? <Text color="muted">{value}</Text> : null}
        weight="semibold"
        color={isDestructive ? 'danger' : 'primary'}
      />
      {value && !isLargeText ? (
        <Text color="muted" className="max-w-[45%] text-right">
          {value}
        </Text>
      ) : null}
      {accessory}
      {isSelected !== undefined && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'accent' : 'muted'}
        />
      )}
      {hasChevron && <Icon name="chevron-forward" size={16} color="muted" />}
    </>
  );
  return (
    <View className={clsx('flex-row items-center gap-x-3', isLargeText && 'flex-wrap', className)}>
      {onPress ? (
        <Pressable
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-checked={isSelected}
          onPress={onPress}
          className={ROW_CLASS}
        >
          {content}
        </Pressable>
      ) : (
        <View className={ROW_CLASS}>{content}</View>
      )}
      {trailing && isLargeText ? <View className="w-full items-start pb-3">{trailing}</View> : trailing}
    </View>
  );
}
