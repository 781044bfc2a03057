import { useState } from 'react';

import { ActionSheet, ListRow, type IconName, type Option } from '@/shared/ui';

interface ChoiceRowProps<Value extends string> {
  title: string;
  icon: IconName;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => Promise<void>;
}

export function ChoiceRow<Value extends string>({
  title,
  icon,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={options.map((option) => ({
          label: option.label,
          isSelected: option.value === value,
          onPress: () => onChange(option.value),
        }))}
      />
    </>
  );
}
