import { clsx } from 'clsx';
import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** Whether the system's text size is too large for text and controls to share a row. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

/** Lays out its children as equal columns, or one below another with large text. */
export function Columns({ children }: { children: ReactNode }) {
  const isLargeText = useIsLargeText();
  return (
    <View className={clsx('gap-3', !isLargeText && 'flex-row')}>
      {Children.map(children, (child) => (
        <View className={clsx(!isLargeText && 'flex-1')}>{child}</View>
      ))}
    </View>
  );
}
