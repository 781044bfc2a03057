import type { ReactNode } from 'react';
import { Modal, Platform, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Text } from '../primitives/Text';
import { SHADOWS, ThemeScope } from '../theme/theme';

interface DialogProps {
  title: string;
  message?: string;
  onClose: () => void;
  /** The buttons, stacked. */
  children: ReactNode;
}

/** Shown for as long as it is mounted. */
export function Dialog({ title, message, onClose, children }: DialogProps) {
  // iOS does not present a modal while another fades out, so a second dialog in a row would never appear.
  const isAnimated = !useReducedMotion() && Platform.OS !== 'ios';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isAnimated ? 'fade' : 'none'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope className="flex-1">
        <ScrollView
          className="bg-scrim"
          contentContainerClassName="grow items-center justify-center px-6 py-16"
        >
          <View
            onAccessibilityEscape={onClose}
            className="w-full max-w-[340px] gap-2 rounded-sheet bg-card p-5"
            style={SHADOWS.floating}
          >
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? <Text color="secondary">{message}</Text> : null}
            <View className="gap-2 pt-3">{children}</View>
          </View>
        </ScrollView>
      </ThemeScope>
    </Modal>
  );
}
