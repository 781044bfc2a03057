import { clsx } from 'clsx';
import { View } from 'react-native';

import { useIsLargeText } from '../layout/large-text';
import { Text, type TextColor } from '../primitives/Text';

interface StatRowProps {
  stats: readonly { label: string; value: string; color?: TextColor }[];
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
