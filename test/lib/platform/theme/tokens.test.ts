import { PALETTES } from '@/lib/platform/theme/tokens';

// Relative luminance and contrast ratio as defined by WCAG 2.2.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_TOKENS = ['foreground', 'muted', 'actionText', 'accent', 'danger'];
const SURFACE_TOKENS = ['page', 'card', 'fill', 'stripe', 'actionTint', 'accentTint', 'dangerTint'];
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap((text) => SURFACE_TOKENS.map((surface) => [text, surface])),
  ['onAction', 'action'],
  ['onAccent', 'accent'],
  ['onHero', 'heroStart'],
  ['onHeroAccent', 'heroStart'],
];

test.each(['light', 'dark'])(
  'every %s text colour has a contrast of 4.5 on its surfaces',
  (scheme) => {
    const palette = PALETTES[scheme];
    const failingPairs = TOKEN_PAIRS.filter(
      ([text, surface]) => getContrastRatio(palette[text], palette[surface]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  },
);
