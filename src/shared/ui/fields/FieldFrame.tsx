import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { FieldMessage, type FieldStatus } from './FieldMessage';

export interface FieldProps extends FieldStatus {
  label: string;
  /** Keeps the label as the accessible name only. */
  isLabelHidden?: boolean;
  icon?: IconName;
  className?: string;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  /** A button at the end of the label's line. */
  labelAccessory?: ReactNode;
  children: ReactNode;
}

function getFrameClassName({ error, warning }: FieldStatus, isFocused?: boolean): string {
  if (error) return 'border-danger bg-card';
  if (warning) return 'border-warning-dot bg-warning-tint';
  return isFocused ? 'border-accent bg-card' : 'border-border bg-card';
}

/** The label, outline and message that every field shares. */
export function FieldFrame({
  label,
  isLabelHidden,
  icon,
  isFocused,
  labelAccessory,
  className,
  children,
  ...status
}: FieldFrameProps) {
  return (
    <View className={className}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" className={clsx('mb-1.5', Boolean(labelAccessory) && 'pr-10')}>
          {label}
        </Text>
      )}
      <View
        className={clsx(
          'min-h-12 flex-row items-center rounded-control border',
          getFrameClassName(status, isFocused),
        )}
      >
        {icon && (
          <View className="-mr-1.5 pl-3.5">
            <Icon name={icon} size={18} color={status.warning ? 'warning' : 'muted'} />
          </View>
        )}
        {children}
      </View>
      {!isLabelHidden && labelAccessory ? (
        <View className="absolute -right-2 -top-3">{labelAccessory}</View>
      ) : null}
      <FieldMessage {...status} />
    </View>
  );
}
