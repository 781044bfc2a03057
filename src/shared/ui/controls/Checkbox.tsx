import { clsx } from 'clsx';

import { Icon } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { useSelectionFeedback } from './useSelectionFeedback';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isLabelHidden?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  isLabelHidden,
  isDisabled,
  className,
}: CheckboxProps) {
  const setChecked = useSelectionFeedback(onChange);
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => setChecked(!isChecked)}
      className={clsx(
        'min-h-11 min-w-11 flex-row items-center gap-2.5',
        isLabelHidden && 'justify-center',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isChecked ? 'accent' : 'muted'}
      />
      {!isLabelHidden && <Text className="shrink">{label}</Text>}
    </Pressable>
  );
}
