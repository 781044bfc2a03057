import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Icon, type IconName } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { SHADOWS, useThemeColors } from '../theme/theme';
import { TAB_BAR_HEIGHT, useBottomOffsets } from './metrics';

export interface TabItem<Key extends string = string> {
  key: Key;
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

interface TabBarProps<Key extends string> {
  tabs: readonly TabItem<Key>[];
  activeKey: Key;
  onSelect: (key: Key) => void;
}

/** Hides the content that scrolls past the tab bar's edges and into the bottom inset. */
function ContentFade({ height }: { height: number }) {
  const { canvas } = useThemeColors();
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-x-0 bottom-0">
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="content-fade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={canvas} stopOpacity={0} />
            <Stop offset={0.6} stopColor={canvas} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#content-fade)" />
      </Svg>
    </View>
  );
}

/** A capsule that floats over the bottom of its parent. */
export function TabBar<Key extends string>({ tabs, activeKey, onSelect }: TabBarProps<Key>) {
  const { safeBottom } = useBottomOffsets();
  return (
    <>
      <ContentFade height={safeBottom + TAB_BAR_HEIGHT} />
      <View
        role="tablist"
        className="absolute left-5 right-5 flex-row rounded-full border border-hairline bg-card px-2"
        style={[SHADOWS.floating, { bottom: safeBottom, minHeight: TAB_BAR_HEIGHT }]}
      >
        {tabs.map(({ key, label, icon, activeIcon }) => {
          const isActive = key === activeKey;
          const color = isActive ? 'accent' : 'muted';
          return (
            <Pressable
              key={key}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => onSelect(key)}
              className="flex-1 items-center justify-center gap-0.5"
            >
              <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
              <Text
                variant="micro"
                weight={isActive ? 'bold' : 'regular'}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </>
  );
}
