const defaultTheme = require('tailwindcss/defaultTheme');

const tokens = require('./lib/platform/theme/tokens');

function mapValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

const convertToPixels = (object) => mapValues(object, (value) => `${value}px`);

// In pixels, so that a browser's text size enlarges only the text, as a phone's does.
const spacingScale = mapValues(defaultTheme.spacing, (length) =>
  length.endsWith('rem') ? `${parseFloat(length) * 16}px` : length,
);

/** The classes `text-body` for Latin, `text-devanagari-body` for Devanagari, and so on. */
function buildFontSizes(script, prefix) {
  const entries = Object.entries(tokens.FONT_SIZES).map(([name, baseSize]) => {
    const size = Math.max(baseSize, tokens.MIN_FONT_SIZES[script]);
    const lineHeight = Math.round(size * tokens.LINE_HEIGHT_RATIOS[script]);
    return [prefix + name, [`${size / 16}rem`, `${lineHeight / 16}rem`]];
  });
  return Object.fromEntries(entries);
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute paths let the project in dev/ share this file.
  content: [`${__dirname}/app/**/*.tsx`, `${__dirname}/components/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    screens: convertToPixels(tokens.MIN_SCREEN_WIDTHS),
    // ThemeScope sets these variables for the current colour scheme.
    colors: {
      transparent: 'transparent',
      ...mapValues(tokens.PALETTES.light, (_value, token) => `var(--${token})`),
    },
    fontSize: { ...buildFontSizes('latin', ''), ...buildFontSizes('devanagari', 'devanagari-') },
    spacing: spacingScale,
    extend: {
      fontFamily: mapValues(tokens.FONT_FAMILIES, (family) => [family, 'sans-serif']),
      borderRadius: convertToPixels(tokens.CORNER_RADII),
      spacing: convertToPixels(tokens.SPACING),
      maxWidth: convertToPixels(tokens.MAX_WIDTHS),
    },
  },
};
