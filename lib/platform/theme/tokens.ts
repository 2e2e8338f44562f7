/** The only definition of the app's colours and measures. Tailwind, SVG and the PDF read it. */

const lightColors = {
  page: '#f8f6f2',
  card: '#ffffff',
  foreground: '#1a1410',
  muted: '#5c4a3a',
  fill: '#f0ebe3',
  stripe: '#f3eee6',
  border: '#e8dfd0',
  line: '#aa8a53',
  action: '#d97706',
  onAction: '#1a1410',
  actionText: '#a15804',
  actionTint: '#fdf3e4',
  accent: '#0b565a',
  onAccent: '#ffffff',
  accentTint: '#e4efee',
  danger: '#c62828',
  dangerTint: '#fcefed',
  heroStart: '#0b565a',
  heroEnd: '#07343a',
  onHero: '#ffffff',
  onHeroAccent: '#f6c75a',
  scrim: '#1a141080',
  shadow: '#1a14101f',
};

export type ColorToken = keyof typeof lightColors;
export type Palette = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Palette = {
  page: '#082628',
  card: '#0b3d40',
  foreground: '#ffffff',
  muted: '#c6c3be',
  fill: '#0a3538',
  stripe: '#093032',
  border: '#1a5558',
  line: '#2b8d91',
  action: '#e67e22',
  onAction: '#1a1410',
  actionText: '#eb964a',
  actionTint: '#2c3a30',
  accent: '#e0a918',
  onAccent: '#1a1410',
  accentTint: '#193b33',
  danger: '#e68383',
  dangerTint: '#3d2729',
  heroStart: '#10595d',
  heroEnd: '#0a3538',
  onHero: '#ffffff',
  onHeroAccent: '#f6c75a',
  scrim: '#000000a6',
  shadow: '#00000059',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: lightColors, dark: darkColors };

export const FONT_FAMILIES = {
  regular: 'NotoSansDevanagari_400Regular',
  strong: 'NotoSansDevanagari_600SemiBold',
  mono: 'FiraCode_400Regular',
};

export const FONT_SIZES = { caption: 12, body: 14, prose: 16, heading: 18, title: 20, display: 28 };
/** Devanagari has vowel marks above and below its letters, which need the height and the size. */
export const LINE_HEIGHT_RATIOS = { latin: 1.45, devanagari: 1.62 };
export const MIN_FONT_SIZES = { latin: 12, devanagari: 13 };
export const CORNER_RADII = { control: 8, card: 12, sheet: 16, bar: 24 };
export const MIN_SCREEN_WIDTHS = { xs: 400, md: 768, lg: 1024 };
export const MAX_WIDTHS = { drawer: 320, sheet: 520, column: 720, page: 1100 };
export const SPACING = { gutter: 15, target: 44, header: 64 };
