import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text, type TextColor } from '../primitives/Text';

interface LabelledValueProps {
  label: string;
  value: string;
  /** A grey line below the value. */
  detail?: string;
  color?: TextColor;
  isOnHero?: boolean;
  className?: string;
}

export function LabelledValue({ label, value, detail, color, isOnHero, className }: LabelledValueProps) {
  const mutedColor = isOnHero ? 'hero-muted' : 'muted';
  return (
    <View accessible className={clsx('gap-0.5', className)}>
      <Text variant="caption" color={mutedColor}>
        {label}
      </Text>
      <Text weight="semibold" color={color ?? (isOnHero ? 'on-hero' : 'primary')}>
        {value}
      </Text>
      {detail ? (
        <Text variant="footnote" color={mutedColor}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
