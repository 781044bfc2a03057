import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type Ref, useContext } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  StyleSheet,
} from 'react-native';

import { IsInSheetContext } from '../overlays/sheet-context';
import { FONT_FAMILIES, useThemeColors, useThemeScheme } from '../theme/theme';
import tokens from '../theme/tokens.json';

/** maxLength is left out: it breaks Zhuyin and Pinyin composition on iOS. Validate the length on save. */
export interface TextInputProps extends Omit<NativeTextInputProps, 'maxLength' | 'className'> {
  ref?: Ref<NativeTextInput>;
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: tokens.fontSizes.body[0],
  },
  multiline: { minHeight: 96, paddingVertical: 12, textAlignVertical: 'top' },
});

/** An unframed, themed input. Inside a Sheet it moves the sheet above the keyboard. */
export function TextInput({ style, ...props }: TextInputProps) {
  const colors = useThemeColors();
  // BottomSheetTextInput forwards its ref to the native input but declares the gesture handler's ref type.
  const Input = (
    useContext(IsInSheetContext) ? BottomSheetTextInput : NativeTextInput
  ) as ComponentType<TextInputProps>;
  return (
    <Input
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      keyboardAppearance={useThemeScheme()}
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.input, props.multiline && styles.multiline, { color: colors.primary }, style]}
    />
  );
}
