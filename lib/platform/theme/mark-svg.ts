import { PALETTES } from './tokens';

const { heroStart, onHero, onHeroAccent } = PALETTES.light;

const STAR_ARC = [
  { x: 19, y: 36, radius: 4.5 },
  { x: 32, y: 22, radius: 5.5 },
  { x: 50, y: 16.5, radius: 8 },
  { x: 68, y: 22, radius: 5.5 },
  { x: 81, y: 36, radius: 4.5 },
];

const STARS_PATH = STAR_ARC.map(
  ({ x, y, radius }) =>
    `M${x} ${y - radius}Q${x} ${y} ${x + radius} ${y}Q${x} ${y} ${x} ${y + radius}` +
    `Q${x} ${y} ${x - radius} ${y}Q${x} ${y} ${x} ${y - radius}Z`,
).join('');

/** The North Indian diamond under an arc of stars, in a 100 by 100 view box. */
export const MARK_ARTWORK = {
  background: { fill: heroStart, cornerRadius: 24 },
  diamond: {
    path: 'M28 39H72V83H28ZM50 39L72 61L50 83L28 61ZM28 39L72 83M72 39L28 83',
    stroke: onHero,
    strokeWidth: 2.6,
  },
  stars: { path: STARS_PATH, fill: onHeroAccent },
};

interface MarkOptions {
  background?: 'rounded' | 'square' | 'none';
  /** Size of the artwork relative to the view box. */
  scale?: number;
}

/** The mark as SVG markup, for the PDF and the generated icons. */
export function renderMarkSvg({ background = 'rounded', scale = 1 }: MarkOptions = {}): string {
  const { diamond, stars } = MARK_ARTWORK;
  const fill = background === 'none' ? 'none' : MARK_ARTWORK.background.fill;
  const cornerRadius = background === 'rounded' ? MARK_ARTWORK.background.cornerRadius : 0;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="${cornerRadius}" fill="${fill}"/>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <path d="${diamond.path}" fill="none" stroke="${diamond.stroke}" stroke-width="${diamond.strokeWidth}" stroke-linejoin="round"/>
      <path d="${stars.path}" fill="${stars.fill}"/>
    </g>
  </svg>`;
}
