import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ThemeScope } from '../theme/theme';
import { IsInSheetContext } from './sheet-context';

interface FullScreenModalProps {
  /** The accessible name. */
  label: string;
  onClose: () => void;
  /** Called once the modal is on screen; an input that is focused earlier opens no keyboard on Android. */
  onShow?: () => void;
  /** A Screen. Sheets and toasts stay below the modal. */
  children: ReactNode;
}

/** Covers the screen for as long as it is mounted. */
export function FullScreenModal({ label, onClose, onShow, children }: FullScreenModalProps) {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={onClose}
      onShow={onShow}
    >
      <ThemeScope className="flex-1" onAccessibilityEscape={onClose}>
        <IsInSheetContext value={false}>{children}</IsInSheetContext>
      </ThemeScope>
    </Modal>
  );
}
