const { COLORS_BY_SCHEME } = require('./src/theme/colors');
const fontSize = require('./src/theme/fontSizes.json');

// ThemeScope assigns these variables for the active color scheme.
const colors = Object.fromEntries(
  Object.keys(COLORS_BY_SCHEME.light).map(name => [name, `var(--${name})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontSize,
    extend: {
      borderRadius: { card: '20px', field: '16px', tile: '13px', sheet: '28px' },
      letterSpacing: { overline: '0.5px' },
      spacing: { touch: '44px', button: '52px' },
    },
  },
};
