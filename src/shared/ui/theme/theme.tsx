import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { createContext, type ReactNode, useContext, useEffect } from 'react';
import { useColorScheme, View, type ViewProps } from 'react-native';

import tokens from './tokens.json';

export type ColorScheme = 'light' | 'dark';
export type ThemePreference = ColorScheme | 'system';
export type ColorName = keyof typeof tokens.colors.light;
type ThemeColors = Record<ColorName, string>;

export const SHADOWS = {
  card: { boxShadow: tokens.shadows.card },
  floating: { boxShadow: tokens.shadows.floating },
};
export const FONT_FAMILIES = tokens.fontFamilies;

function createColorVariables(colors: ThemeColors) {
  return vars(Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--color-${name}`, color])));
}

const COLOR_VARIABLES = {
  light: createColorVariables(tokens.colors.light),
  dark: createColorVariables(tokens.colors.dark),
};

const ColorSchemeContext = createContext<ColorScheme>('light');

export function useThemeScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** For SVG and third-party props. Views and text use classes such as `bg-card`. */
export function useThemeColors(): ThemeColors {
  return tokens.colors[useThemeScheme()];
}

/** Sets the variables behind the colour classes. A Modal is a separate view root and needs its own. */
export function ThemeScope(props: Omit<ViewProps, 'style'>) {
  return <View {...props} style={COLOR_VARIABLES[useThemeScheme()]} />;
}

export function ThemeProvider({
  preference,
  children,
}: {
  preference: ThemePreference;
  children: ReactNode;
}) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  // The keyboard, the pickers and system alerts follow the native appearance.
  useEffect(() => nativeColorScheme.set(preference), [preference]);

  return (
    <ColorSchemeContext value={preference === 'system' ? systemScheme : preference}>
      <ThemeScope className="flex-1">{children}</ThemeScope>
    </ColorSchemeContext>
  );
}
