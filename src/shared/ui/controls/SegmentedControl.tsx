import { clsx } from 'clsx';
import { View } from 'react-native';

import { useIsLargeText } from '../layout/large-text';
import { Icon } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { SHADOWS } from '../theme/theme';
import type { Option } from './option';
import { useSelectionFeedback } from './useSelectionFeedback';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `tab` when the segments switch views, `radio` when they set a value. */
  role?: 'radio' | 'tab';
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  className,
}: SegmentedControlProps<Value>) {
  const isLargeText = useIsLargeText();
  const selectValue = useSelectionFeedback(onChange);
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className={clsx('flex-row rounded-control bg-strong px-1', isLargeText && 'flex-wrap', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Pressable
            key={option.value}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => selectValue(option.value)}
            className="min-h-11 shrink grow py-1"
          >
            <View
              // Android drops the corner radius of a view that gains a background after it has mounted.
              collapsable={false}
              className={clsx(
                'grow flex-row items-center justify-center gap-1.5 rounded-[9px] py-1',
                options.length > 4 ? 'px-1' : 'px-3',
                isSelected && 'bg-raised',
              )}
              style={isSelected ? SHADOWS.card : undefined}
            >
              {option.icon && <Icon name={option.icon} size={16} color={color} />}
              <Text variant="label" color={color} className="shrink text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
