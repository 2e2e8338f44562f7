import { drawGrid } from './draw-grid';
import { drawHouse } from './draw-house';
import { DIAGRAM_VIEW_BOX, type DiagramStyle } from './geometry';
import { groupIntoHouses, type DiagramContent, type DiagramNames } from './houses';
import type { Shape, ShapeColor } from './shapes';

interface SvgOptions {
  style: DiagramStyle;
  title: string;
  colors: Record<ShapeColor, string>;
  names: DiagramNames;
}

const FONT_WEIGHTS = { regular: 400, strong: 600 };

export function escapeXml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderShape(shape: Shape, colors: SvgOptions['colors']): string {
  const fill = shape.fill ? colors[shape.fill] : 'none';
  if (shape.kind === 'text') {
    const font = `font-size="${shape.fontSize}" font-weight="${FONT_WEIGHTS[shape.weight]}"`;
    return `<text x="${shape.x}" y="${shape.y}" ${font} fill="${fill}">${escapeXml(shape.text)}</text>`;
  }
  const stroke = shape.stroke
    ? ` stroke="${colors[shape.stroke]}" stroke-width="${shape.strokeWidth}"`
    : '';
  return `<path d="${shape.path}" fill="${fill}"${stroke}/>`;
}

/** The diagram as SVG markup. It inherits its font family from the surrounding document. */
export function renderDiagramSvg(
  content: DiagramContent,
  { style, title, colors, names }: SvgOptions,
): string {
  const shapes = [
    ...drawGrid({ style, title, ascendantSign: content.ascendant.sign }),
    ...groupIntoHouses(content, names).flatMap((house) => drawHouse(house, style)),
  ];
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${DIAGRAM_VIEW_BOX}" role="img" ` +
    `aria-label="${escapeXml(title)}" text-anchor="middle" stroke-linejoin="round">` +
    `${shapes.map((shape) => renderShape(shape, colors)).join('')}</svg>`
  );
}
