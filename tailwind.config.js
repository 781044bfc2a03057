const path = require('node:path');

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the dev entry runs Tailwind from dev/.
  content: [path.join(__dirname, '{src,dev}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
};
