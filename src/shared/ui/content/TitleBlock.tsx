import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, type TextProps } from '../primitives/Text';

interface TitleBlockProps extends Omit<TextProps, 'children'> {
  title: ReactNode;
  subtitle?: ReactNode;
  footer?: ReactNode;
}

/** A title above a grey subtitle, filling the rest of a row. The Text props apply to the title. */
export function TitleBlock({ title, subtitle, footer, ...titleProps }: TitleBlockProps) {
  return (
    <View className="flex-1 gap-0.5">
      <Text {...titleProps}>{title}</Text>
      {subtitle ? (
        <Text variant="footnote" color="muted">
          {subtitle}
        </Text>
      ) : null}
      {footer}
    </View>
  );
}
