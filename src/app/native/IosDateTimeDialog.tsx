import SystemPicker from '@react-native-community/datetimepicker';
import { useEffect, useState } from 'react';
import { Button, Keyboard, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import type { DateTimeDialogProps } from '@/shared/device';

// The app shows 24-hour times. UIDatePicker takes its clock format only from its locale.
const TWENTY_FOUR_HOUR_LOCALE = 'en_GB';

export function IosDateTimeDialog(props: DateTimeDialogProps) {
  const { request, colors, colorScheme, languageTag, confirmLabel, cancelLabel, onConfirm, onCancel } = props;
  const [selection, setSelection] = useState(request.value);
  const insets = useSafeAreaInsets();
  const isDate = request.mode === 'date';

  useEffect(() => Keyboard.dismiss(), []);

  // A Modal cannot be presented from the root while the navigator presents a modal screen.
  return (
    <FullWindowOverlay>
      <View accessibilityViewIsModal onAccessibilityEscape={onCancel} style={styles.backdrop}>
        <Pressable accessible={false} onPress={onCancel} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { backgroundColor: colors.background, paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <Button title={cancelLabel} color={colors.accent} onPress={onCancel} />
            <Text accessibilityRole="header" style={[styles.title, { color: colors.text }]}>
              {request.title}
            </Text>
            <Button title={confirmLabel} color={colors.accent} onPress={() => onConfirm(selection)} />
          </View>
          <SystemPicker
            mode={request.mode}
            display={isDate ? 'inline' : 'spinner'}
            locale={isDate ? languageTag : TWENTY_FOUR_HOUR_LOCALE}
            value={selection}
            onValueChange={(_event, value) => setSelection(value)}
            themeVariant={colorScheme}
            accentColor={colors.accent}
            style={styles.picker}
          />
        </View>
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: 'rgba(0, 0, 0, 0.4)' },
  sheet: { borderTopLeftRadius: 24, borderTopRightRadius: 24, paddingHorizontal: 8 },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56 },
  title: { flex: 1, fontSize: 17, fontWeight: '600', textAlign: 'center' },
  picker: { alignSelf: 'center' },
});
