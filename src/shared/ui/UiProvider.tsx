import '../../../global.css';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useDeviceServices } from '@/shared/device';
import { useLanguage, useTranslation } from '@/shared/i18n';

import { ConfirmProvider } from './overlays/confirm';
import { ToastHost } from './overlays/toast';
import { ErrorBoundary } from './states/ErrorBoundary';
import { type ThemePreference, ThemeProvider, useThemeColors, useThemeScheme } from './theme/theme';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

function ThemedStatusBar() {
  return <StatusBar style={useThemeScheme() === 'dark' ? 'light' : 'dark'} />;
}

function DateTimePickerHost() {
  const { dateTimePicker } = useDeviceServices();
  const { t } = useTranslation();
  const colors = useThemeColors();
  const colorScheme = useThemeScheme();
  return (
    <dateTimePicker.Host
      confirmLabel={t('done')}
      cancelLabel={t('cancel')}
      languageTag={useLanguage()}
      colorScheme={colorScheme}
      colors={{ background: colors.card, text: colors.primary, accent: colors.accent }}
    />
  );
}

interface UiProviderProps {
  themePreference?: ThemePreference;
  children: ReactNode;
}

/**
 * Mount it inside DeviceServicesProvider and the data providers, and around the navigator. Sheets and
 * toasts are drawn above the navigator, so screens use the card presentation and not a native modal.
 */
export function UiProvider({ themePreference = 'system', children }: UiProviderProps) {
  const { crashReporting, screen } = useDeviceServices();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  if (!areFontsLoaded && !fontError) return null;

  function handleRenderError(error: unknown): void {
    crashReporting.captureError(error);
    // After an error in the first render, the splash screen would cover the fallback for good.
    screen.hideSplash();
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider preference={themePreference}>
            {/* The status bar that mounts last wins, so a screen's own must follow this one. */}
            <ThemedStatusBar />
            <ErrorBoundary onError={handleRenderError}>
              <ConfirmProvider>
                <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
              </ConfirmProvider>
            </ErrorBoundary>
            <ToastHost />
            <DateTimePickerHost />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
