import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BUTTON_SIZE, GAP, GUTTER, useBottomOffsets } from './metrics';

export interface ScreenSlots {
  /** Stays fixed above the body. */
  header?: ReactNode;
  /** A row of buttons that stays above the keyboard. Give each `className="grow"`. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
}

interface ScreenFrameProps extends ScreenSlots {
  renderBody: (layout: { paddingBottom: number; footerHeight: number }) => ReactNode;
}

export function ScreenFrame({ header, footer, floatingButton, renderBody }: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  const { safeBottom, aboveTabBar } = useBottomOffsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);

  const windowClearance = hasTabBar ? aboveTabBar : safeBottom;
  const bodyClearance = footer ? GAP : windowClearance;
  const paddingBottom = bodyClearance + GAP + (floatingButton ? FLOATING_BUTTON_SIZE : 0);

  return (
    <View
      className="flex-1 bg-canvas"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {header}
      <View className="flex-1">
        {renderBody({ paddingBottom, footerHeight: footer ? footerHeight : 0 })}
        {floatingButton ? (
          <View style={{ position: 'absolute', right: GUTTER, bottom: bodyClearance }}>{floatingButton}</View>
        ) : null}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: windowClearance - GAP }}>
          <View
            className="flex-row flex-wrap gap-2 border-t border-hairline bg-canvas px-4 pt-3"
            style={{ paddingBottom: windowClearance }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
