import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { View } from 'react-native';

import { useTranslation } from '@/shared/i18n';

import { useThemeColors } from '../theme/theme';
import tokens from '../theme/tokens.json';

// The library's own background and handle announce themselves as English-only sliders.

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { card } = useThemeColors();
  return (
    <View
      style={[
        style,
        {
          backgroundColor: card,
          borderTopLeftRadius: tokens.radii.sheet,
          borderTopRightRadius: tokens.radii.sheet,
        },
      ]}
    />
  );
}

export function SheetHandle() {
  return (
    <View className="items-center pb-3 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-border" />
    </View>
  );
}

/** With onPress, a tap calls it and leaves the sheet open. */
export function SheetBackdrop({ style, ...props }: BottomSheetBackdropProps & { onPress?: () => void }) {
  const { t } = useTranslation();
  const { scrim } = useThemeColors();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior={props.onPress ? 0 : 'close'}
      opacity={1}
      style={[style, { backgroundColor: scrim }]}
      accessibilityLabel={t('close')}
      accessibilityHint={t('close')}
    />
  );
}
