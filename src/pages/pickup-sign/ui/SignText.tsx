import { useState } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { Text, type TextColor } from '@/shared/ui';

import { breakSignLines, LINE_HEIGHT_RATIO, scaleFontSize, type Size } from '../model/sign-layout';

const MEASURED_FONT_SIZE = 40;
const MEASURING_WIDTH = 10_000;

interface LinesProps {
  lines: readonly string[];
  fontSize: number;
  color?: TextColor;
}

function Lines({ lines, fontSize, color }: LinesProps) {
  const style = { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO };
  return lines.map((line, index) => (
    <Text key={index} weight="bold" color={color} allowFontScaling={false} numberOfLines={1} style={style}>
      {line}
    </Text>
  ));
}

function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  return [
    size,
    ({ nativeEvent: { layout } }) => setSize(layout.width > 0 && layout.height > 0 ? layout : null),
  ];
}

/** Fills its parent with `text`. An invisible copy is measured, so the fit is exact in any script or font. */
export function SignText({ text, color }: { text: string; color: TextColor }) {
  const [area, handleAreaLayout] = useLayoutSize();
  const [block, handleBlockLayout] = useLayoutSize();
  const lines = area ? breakSignLines(text, area) : [];
  return (
    <View
      accessible
      role="heading"
      aria-label={text}
      className="flex-1 items-center justify-center overflow-hidden"
      onLayout={handleAreaLayout}
    >
      <View
        aria-hidden
        className="absolute left-0 top-0 items-start opacity-0"
        style={{ width: MEASURING_WIDTH }}
      >
        <View onLayout={handleBlockLayout}>
          <Lines lines={lines} fontSize={MEASURED_FONT_SIZE} />
        </View>
      </View>
      {area && block && (
        <View testID="sign-lines" className="items-center">
          <Lines lines={lines} fontSize={scaleFontSize(MEASURED_FONT_SIZE, block, area)} color={color} />
        </View>
      )}
    </View>
  );
}
