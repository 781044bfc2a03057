import { clsx } from 'clsx';
import { View } from 'react-native';

import { useTranslation } from '@/shared/i18n';

import { FieldMessage, type FieldStatus } from '../fields/FieldMessage';
import { useIsLargeText } from '../layout/large-text';
import { Text } from '../primitives/Text';
import { IconButton } from './IconButton';
import { useSelectionFeedback } from './useSelectionFeedback';

interface StepperProps extends FieldStatus {
  label: string;
  /** null means unknown. */
  value: number | null;
  onChange: (value: number | null) => void;
  min?: number;
  max: number;
  step?: number;
  /** Whether stepping below min clears the value. */
  isClearable?: boolean;
  formatValue?: (value: number) => string;
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max,
  step = 1,
  isClearable,
  formatValue = String,
  ...status
}: StepperProps) {
  const { t } = useTranslation(['ui', 'common']);
  const isLargeText = useIsLargeText();
  const setValue = useSelectionFeedback(onChange);
  const valueText = value === null ? t('common:notSet') : formatValue(value);
  const decreasedValue = value === null || value <= min ? null : Math.max(min, value - step);
  const increasedValue = Math.min(max, Math.max(min, (value ?? 0) + step));
  return (
    <View role="group" aria-label={label} className="py-1">
      <View className={clsx('flex-row items-center gap-1', isLargeText && 'flex-wrap')}>
        <Text weight="semibold" className={isLargeText ? 'w-full' : 'flex-1'}>
          {label}
        </Text>
        <IconButton
          icon="remove"
          iconSize={18}
          label={t('decrease', { label })}
          isDisabled={value === null || (decreasedValue === null && !isClearable)}
          onPress={() => setValue(decreasedValue)}
        />
        <View
          accessible
          role="status"
          aria-live="polite"
          aria-label={`${label}: ${valueText}`}
          className={clsx(
            'items-center rounded-lg p-1',
            formatValue === String ? 'min-w-9' : 'min-w-16',
            status.warning && 'bg-warning-tint',
          )}
        >
          <Text weight="semibold" color={value === null ? 'muted' : 'primary'} isTabular>
            {value === null ? '?' : valueText}
          </Text>
        </View>
        <IconButton
          icon="add"
          iconSize={18}
          label={t('increase', { label })}
          isDisabled={value !== null && value >= max}
          onPress={() => setValue(increasedValue)}
        />
      </View>
      <FieldMessage {...status} />
    </View>
  );
}
