import { clsx } from 'clsx';
import { useRef } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import type { Option } from '../controls/option';
import { Icon } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { SHADOWS, ThemeScope, useThemeColors } from '../theme/theme';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** When given, a field with a value shows a clear button. */
  onClear?: () => void;
  placeholder?: string;
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  list: {
    ...SHADOWS.floating,
    // Dropdown adds Android's status bar height to a position that, edge to edge, already includes it.
    top: -(StatusBar.currentHeight ?? 0),
    borderRadius: 12,
    borderWidth: 1,
    marginVertical: 4,
    overflow: 'hidden',
  },
});

function OptionRow({
  option,
  isSelected,
  onPress,
}: {
  option: Option<unknown>;
  isSelected: boolean;
  onPress: () => void;
}) {
  return (
    <ThemeScope>
      <Pressable
        role="radio"
        aria-checked={isSelected}
        onPress={onPress}
        className={clsx('min-h-12 flex-row items-center gap-2 px-3.5 py-2', isSelected && 'bg-accent-tint')}
      >
        {option.icon && <Icon name={option.icon} size={18} color="muted" />}
        <Text weight={isSelected ? 'semibold' : 'regular'} className="flex-1">
          {option.label}
        </Text>
        {isSelected && <Icon name="checkmark" size={18} color="accent" />}
      </Pressable>
    </ThemeScope>
  );
}

/** Dropdown positions the list. Its own trigger and rows have no role, so both are rendered here. */
export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  className,
  ...field
}: SelectProps<Value>) {
  const colors = useThemeColors();
  const dropdownRef = useRef<IDropdownRef>(null);
  const valueText = options.find((option) => option.value === value)?.label ?? null;

  function selectOption(option: Option<Value>): void {
    dropdownRef.current?.close();
    onChange(option.value);
  }

  return (
    <View className={className}>
      <Dropdown
        ref={dropdownRef}
        // Dropdown writes an index into each item.
        data={options.map((option) => ({ ...option }))}
        labelField="label"
        valueField="value"
        onChange={selectOption}
        flatListProps={{ role: 'radiogroup', 'aria-label': field.label }}
        autoScroll={false}
        inverted={false}
        activeColor={colors.card}
        placeholderStyle={styles.hidden}
        selectedTextStyle={styles.hidden}
        containerStyle={[styles.list, { backgroundColor: colors.card, borderColor: colors.border }]}
        renderRightIcon={() => (
          <PickerField
            {...field}
            className="flex-1"
            valueText={valueText}
            trailingIcon="chevron-down"
            onPress={() => dropdownRef.current?.open()}
          />
        )}
        renderItem={(option: Option<Value>) => (
          <OptionRow
            option={option}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        )}
      />
    </View>
  );
}
