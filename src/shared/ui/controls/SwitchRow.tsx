import { Switch } from 'react-native';

import { ListRow } from '../content/ListRow';
import type { IconName } from '../primitives/Icon';
import { useThemeColors } from '../theme/theme';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, description, icon, value, onChange }: SwitchRowProps) {
  const colors = useThemeColors();
  return (
    <ListRow
      title={label}
      subtitle={description}
      icon={icon}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          hitSlop={12}
          thumbColor={colors['on-hero']}
          trackColor={{ false: colors.border, true: colors.accent }}
        />
      }
    />
  );
}
