import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { type RefObject, useContext, useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { dismissToasts } from './toast';

/** Drives the imperative BottomSheetModal from isOpen, and calls onBackPress on Android's back button. */
export function useSheetPresentation(
  isOpen: boolean,
  onClose: () => void,
  onBackPress: () => void,
): { modalRef: RefObject<BottomSheetModal | null>; handleDismiss: () => void } {
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const navigation = useContext(NavigationContext);
  const requestClose = useEffectEvent(onClose);
  const handleBackPress = useEffectEvent(onBackPress);

  useEffect(() => {
    const wasPresented = isPresentedRef.current;
    isPresentedRef.current = isOpen;
    if (isOpen) {
      Keyboard.dismiss();
      // A toast would cover the sheet's controls, and a tap meant for one of them would hit its Undo.
      dismissToasts();
      modalRef.current?.present();
    } else if (wasPresented) {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  // A reminder tap or an incoming share pushes a screen, which would open underneath the sheet.
  useEffect(() => {
    if (isOpen) return navigation?.addListener('blur', () => requestClose());
  }, [isOpen, navigation]);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return { modalRef, handleDismiss };
}
