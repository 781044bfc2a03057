import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { type ReactNode, useContext, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TitleBlock } from '../content/TitleBlock';
import { GAP, useBottomOffsets } from '../layout/metrics';
import { type IconName, IconTile } from '../primitives/Icon';
import type { Tone } from '../theme/tones';
import { useConfirmDiscard } from './confirm';
import { IsInSheetContext } from './sheet-context';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetChrome';
import { ReportSheetChangesContext } from './useSheetGuard';
import { useSheetPresentation } from './useSheetPresentation';

interface SheetHeadingProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
}

export interface SheetProps extends SheetHeadingProps {
  isOpen: boolean;
  /** Called on a swipe down, a tap outside, Android's back button or navigation. It must set isOpen to false. */
  onClose: () => void;
  /** A row of buttons after the content. Give each `className="grow"`. */
  footer?: ReactNode;
  /** Rendered in a portal: it sees navigation and the providers above UiProvider, but no others. */
  children?: ReactNode;
}

function SheetHeading({ title, subtitle, icon, tone }: SheetHeadingProps) {
  return (
    <View className="flex-row items-center gap-3 pb-1">
      {icon && <IconTile icon={icon} tone={tone} />}
      <TitleBlock title={title} subtitle={subtitle} role="heading" variant="heading" />
    </View>
  );
}

function SheetModal({ isOpen, onClose, footer, children, ...heading }: SheetProps) {
  const [hasChanges, setHasChanges] = useState(false);
  const confirmDiscard = useConfirmDiscard();
  async function requestClose(): Promise<void> {
    if (!hasChanges || (await confirmDiscard())) onClose();
  }
  const { modalRef, handleDismiss } = useSheetPresentation(isOpen, onClose, requestClose);
  const { top } = useSafeAreaInsets();
  const { safeBottom } = useBottomOffsets();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={top + GAP}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      enablePanDownToClose={!hasChanges}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={
        hasChanges ? (props) => <SheetBackdrop {...props} onPress={requestClose} /> : SheetBackdrop
      }
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={heading.title}
          onAccessibilityEscape={requestClose}
          className="gap-3 px-5 pt-1"
          style={{ paddingBottom: safeBottom + 4 }}
        >
          <NavigationContext value={navigation}>
            <NavigationRouteContext value={route}>
              <IsInSheetContext value>
                <SheetHeading {...heading} />
                <ReportSheetChangesContext value={setHasChanges}>{children}</ReportSheetChangesContext>
                {footer ? <View className="flex-row flex-wrap gap-2 pt-1">{footer}</View> : null}
              </IsInSheetContext>
            </NavigationRouteContext>
          </NavigationContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A bottom sheet as tall as its content, which scrolls once it reaches the top of the screen. */
export function Sheet(props: SheetProps) {
  // A BottomSheetModal that is presented while it closes stops responding, so each opening gets a new one.
  const [{ wasOpen, openCount }, setHistory] = useState({ wasOpen: false, openCount: 0 });
  if (props.isOpen !== wasOpen) {
    setHistory({ wasOpen: props.isOpen, openCount: openCount + Number(props.isOpen) });
  }
  return openCount > 0 ? <SheetModal key={openCount} {...props} /> : null;
}
