import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../layout/large-text';
import { Text } from '../primitives/Text';

interface SectionTitleProps {
  title: string;
  /** Grey text after the title, such as a count. */
  detail?: string;
  trailing?: ReactNode;
  className?: string;
}

export function SectionTitle({ title, detail, trailing, className }: SectionTitleProps) {
  const isLargeText = useIsLargeText();
  return (
    <View
      className={clsx(
        'flex-row items-center justify-between gap-x-3 pt-1',
        isLargeText && 'flex-wrap',
        className,
      )}
    >
      <View className="shrink flex-row flex-wrap items-baseline gap-x-1">
        <Text role="heading" variant="subheading" className="shrink">
          {title}
        </Text>
        {detail ? <Text variant="footnote" color="muted">{`· ${detail}`}</Text> : null}
      </View>
      {trailing}
    </View>
  );
}
