import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { clsx } from 'clsx';
import type { ReactNode, Ref } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { GUTTER } from './metrics';
import { ScreenFrame, type ScreenSlots } from './ScreenFrame';

export type ScreenScrollRef = KeyboardAwareScrollViewRef;

interface ScreenProps extends ScreenSlots, Pick<ScrollViewProps, 'refreshControl'> {
  children: ReactNode;
  /** When false, the body fills the screen and has no bottom padding. */
  isScrollable?: boolean;
  /** Removes the gutters and the gap between children. */
  isFlush?: boolean;
  scrollRef?: Ref<ScreenScrollRef>;
}

/** A page whose body clears the safe areas, the keyboard, the tab bar and the floating button. */
export function Screen({
  children,
  isScrollable = true,
  isFlush,
  scrollRef,
  refreshControl,
  ...slots
}: ScreenProps) {
  const spacingClassName = !isFlush && 'gap-3 px-4 pt-1';
  return (
    <ScreenFrame
      {...slots}
      renderBody={({ paddingBottom, footerHeight }) =>
        isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={footerHeight + 2 * GUTTER}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            refreshControl={refreshControl}
            contentContainerStyle={{ flexGrow: 1, paddingBottom }}
          >
            <View className={clsx('grow', spacingClassName)}>{children}</View>
          </KeyboardAwareScrollView>
        ) : (
          <View className={clsx('flex-1', spacingClassName)}>{children}</View>
        )
      }
    />
  );
}

interface ListScreenProps<Item> extends ScreenSlots, FlashListProps<Item> {
  listRef?: Ref<FlashListRef<Item>>;
}

function ListGap() {
  return <View className="h-3" />;
}

/** A Screen whose body is a virtualised list. Items are one gap apart unless ItemSeparatorComponent is set. */
export function ListScreen<Item>({
  header,
  footer,
  floatingButton,
  listRef,
  ...listProps
}: ListScreenProps<Item>) {
  return (
    <ScreenFrame
      {...{ header, footer, floatingButton }}
      renderBody={({ paddingBottom }) => (
        <FlashList
          ref={listRef}
          ItemSeparatorComponent={ListGap}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          // Otherwise a row restored at the top stays off screen.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom }}
          {...listProps}
        />
      )}
    />
  );
}
