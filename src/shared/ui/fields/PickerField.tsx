import { Keyboard } from 'react-native';

import { useTranslation } from '@/shared/i18n';

import { Icon, type IconName } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import type { PressHandler } from '../primitives/usePressGuard';
import { ClearButton } from './ClearButton';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface PickerFieldProps extends FieldProps {
  valueText: string | null;
  placeholder?: string;
  trailingIcon?: IconName;
  onPress: PressHandler;
  /** When given, a field with a value shows a clear button. */
  onClear?: () => void;
}

/** A field whose value is chosen elsewhere: in a picker, a list or a sheet. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  trailingIcon,
  onPress,
  onClear,
  ...field
}: PickerFieldProps) {
  const { t } = useTranslation(['ui', 'common']);
  const clearButton = onClear && valueText !== null && (
    <ClearButton fieldLabel={field.label} variant={field.isLabelHidden ? 'icon' : 'text'} onPress={onClear} />
  );

  function openPicker(): unknown {
    Keyboard.dismiss();
    return onPress();
  }

  return (
    // Beside the label, the clear button leaves a half-width field enough room for a date.
    <FieldFrame {...field} labelAccessory={clearButton}>
      <Pressable
        aria-label={field.label}
        accessibilityValue={{ text: valueText ?? t('common:notSet') }}
        accessibilityHint={field.error || field.warning}
        onPress={openPicker}
        className="min-h-[46px] flex-1 flex-row items-center gap-2 py-2 pl-3.5 pr-2.5"
      >
        {icon && <Icon name={icon} size={18} color={field.warning ? 'warning' : 'muted'} />}
        <Text color={valueText === null ? 'muted' : 'primary'} className="flex-1">
          {valueText ?? placeholder ?? t('choose')}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color="muted" />}
      </Pressable>
      {field.isLabelHidden && clearButton}
    </FieldFrame>
  );
}
