import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const GUTTER = 16;
export const GAP = 12;
export const TAB_BAR_HEIGHT = 60;
export const FLOATING_BUTTON_SIZE = 56;

/** Distances from the bottom edge of the window. */
export function useBottomOffsets(): { safeBottom: number; aboveTabBar: number } {
  const { bottom } = useSafeAreaInsets();
  const safeBottom = Math.max(bottom, GAP);
  return { safeBottom, aboveTabBar: safeBottom + TAB_BAR_HEIGHT + GAP };
}
