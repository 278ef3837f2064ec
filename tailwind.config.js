const nativewindPreset = require('nativewind/preset');
const { COLORS } = require('./src/constants/colors');
const { CONTENT_MAX_WIDTH } = require('./src/constants/layout');

/** Each colour token becomes a class such as bg-surface. ThemeProvider sets the variables. */
const colors = Object.fromEntries(
  Object.keys(COLORS.light).map((token) => [token, `var(--${token})`]),
);

module.exports = {
  content: ['./src/**/*.tsx', './dev/**/*.tsx', '!./src/**/*.test.tsx'],
  presets: [nativewindPreset],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: { maxWidth: { content: `${CONTENT_MAX_WIDTH}px` } },
  },
};
