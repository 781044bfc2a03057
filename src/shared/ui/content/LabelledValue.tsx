import { clsx } from 'clsx';
import { View } from 'react-native';

import { useIsLargeText } from '../layout/large-text';
import { Text, type TextColor } from '../primitives/Text';

interface LabelledValueProps {
  label: string;
  value: string;
  color?: TextColor;
  isOnHero?: boolean;
  className?: string;
}

export function LabelledValue({ label, value, color, isOnHero, className }: LabelledValueProps) {
  return (
    <View accessible className={clsx('gap-0.5', className)}>
      <Text variant="caption" color={isOnHero ? 'hero-muted' : 'muted'}>
        {label}
      </Text>
      <Text weight="semibold" color={color ?? (isOnHero ? 'on-hero' : 'primary')}>
        {value}
      </Text>
    </View>
  );
}

interface StatRowProps {
  stats: readonly Pick<LabelledValueProps, 'label' | 'value' | 'color'>[];
  className?: string;
}

/** Centred figures with a hairline between them. They wrap rather than truncate. */
export function StatRow({ stats, className }: StatRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <View className={clsx('flex-row flex-wrap gap-y-3', className)}>
      {stats.map(({ label, value, color }, index) => (
        <View
          key={label}
          accessible
          className={clsx(
            'grow items-center px-1',
            isLargeText ? 'min-w-[50%]' : index > 0 && 'border-l border-hairline',
          )}
        >
          <Text variant={stats.length > 3 ? 'subheading' : 'heading'} color={color}>
            {value}
          </Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
