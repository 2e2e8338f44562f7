import { getSignOfHouse } from '@/lib/domain/astrology/zodiac';
import { containsDevanagari } from '@/lib/contract/search-text';

import {
  createSquare,
  FRAME_SIZE,
  getHouseGeometry,
  HALF_GRID,
  type DiagramStyle,
  type Point,
} from './geometry';
import { tracePolygon, traceRoundedBox, traceStar, type Shape } from './shapes';

const GRID_CENTER: Point = [HALF_GRID, HALF_GRID];
const FRAME_STROKE_WIDTH = 1.5;
const CORNER_MARK_SIZE = 13;
const ALL_HOUSES = Array.from({ length: 12 }, (_, index) => index + 1);

export interface GridOptions {
  style: DiagramStyle;
  title: string;
  ascendantSign: number;
  highlightedHouses?: number[];
}

function drawNorthOrnament(): Shape[] {
  return [
    {
      kind: 'path',
      path: traceRoundedBox(createSquare(GRID_CENTER, 17), 8.5),
      fill: 'card',
      stroke: 'line',
      strokeWidth: 0.9,
    },
    { kind: 'path', path: traceStar(GRID_CENTER, 6.5), fill: 'action' },
  ];
}

/** The title in the open centre, and the customary cut corner of the ascendant's cell. */
function drawSouthOrnament(title: string, firstHouseOutline: Point[]): Shape[] {
  const [x, y] = firstHouseOutline[1];
  // prettier-ignore
  const corner: Point[] = [[x - CORNER_MARK_SIZE, y], [x, y], [x, y + CORNER_MARK_SIZE]];
  return [
    { kind: 'path', path: tracePolygon(corner), fill: 'action' },
    { kind: 'path', path: traceStar([HALF_GRID, HALF_GRID - 13], 10), fill: 'action' },
    {
      kind: 'text',
      text: title,
      x: HALF_GRID,
      y: HALF_GRID + 16,
      fontSize: containsDevanagari(title) ? 13 : 12,
      weight: 'strong',
      fill: 'muted',
    },
  ];
}

/** Everything that lies under the labels: the double frame, the tints and the lines. */
export function drawGrid({
  style,
  title,
  ascendantSign,
  highlightedHouses = [],
}: GridOptions): Shape[] {
  const getOutline = (house: number): Point[] =>
    getHouseGeometry({ house, sign: getSignOfHouse(house, ascendantSign) }, style).outline;
  const traceHouses = (houses: number[]): string =>
    houses.map(getOutline).map(tracePolygon).join('');
  const frame = traceRoundedBox(createSquare(GRID_CENTER, FRAME_SIZE - FRAME_STROKE_WIDTH), 5);

  return [
    { kind: 'path', path: frame, fill: 'card', stroke: 'line', strokeWidth: FRAME_STROKE_WIDTH },
    { kind: 'path', path: traceHouses([4, 7, 10]), fill: 'stripe' },
    { kind: 'path', path: traceHouses([1]), fill: 'actionTint' },
    { kind: 'path', path: traceHouses(ALL_HOUSES), stroke: 'line', strokeWidth: 0.9 },
    ...highlightedHouses.map((house): Shape => ({
      kind: 'path',
      path: traceHouses([house]),
      fill: 'accentTint',
      stroke: 'accent',
      strokeWidth: 2,
    })),
    ...(style === 'north' ? drawNorthOrnament() : drawSouthOrnament(title, getOutline(1))),
  ];
}
