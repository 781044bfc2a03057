const path = require('node:path');

const tokens = require('./src/shared/ui/theme/tokens.json');

function mapValues(object, transform) {
  return Object.fromEntries(Object.entries(object).map(([name, value]) => [name, transform(value, name)]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the dev entry runs Tailwind from dev/.
  content: [path.join(__dirname, '{src,dev}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeScope sets the variables, so one class serves both colour schemes.
    colors: {
      transparent: 'transparent',
      white: '#FFFFFF',
      black: '#000000',
      ...mapValues(tokens.colors.light, (_color, name) => `var(--color-${name})`),
    },
    fontSize: mapValues(tokens.fontSizes, ([size, lineHeight]) => [`${size}px`, `${lineHeight}px`]),
    // Each weight is its own family; a font weight on top of it makes Android use the system font.
    fontWeight: {},
    extend: {
      // NativeWind's phone preset has a width of this name, so `border-hairline` would also outline a view.
      borderWidth: { hairline: undefined },
      fontFamily: tokens.fontFamilies,
      borderRadius: mapValues(tokens.radii, (radius) => `${radius}px`),
    },
  },
};
