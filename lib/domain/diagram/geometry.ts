export type DiagramStyle = 'north' | 'south';

/** Side of the grid of houses. With its frame, one unit is one point on a 320-point screen. */
export const GRID_SIZE = 282;
export const FRAME_MARGIN = 4;
export const FRAME_SIZE = GRID_SIZE + 2 * FRAME_MARGIN;
export const DIAGRAM_VIEW_BOX = `${-FRAME_MARGIN} ${-FRAME_MARGIN} ${FRAME_SIZE} ${FRAME_SIZE}`;

export const HALF_GRID = GRID_SIZE / 2;
export const QUARTER_GRID = GRID_SIZE / 4;

const SIGN_NUMBER_FONT_SIZE = 10;
/** A larger sign number would leave a crowded house too little room for its labels. */
const ENLARGED_NUMBER_SCALE = 1.3;

export type Point = readonly [x: number, y: number];

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface HouseGeometry {
  outline: Point[];
  /** The convex part of `outline` that the sign number leaves free. */
  labelArea: Point[];
  /** Labels gather around this point, and a square of `GRID_SIZE / 6` around it fits the house. */
  center: Point;
  signNumberCenter: Point;
  signNumberFontSize: number;
  /** The square that equals `outline` once clipped to the grid, so that a view can cover it. */
  coveringSquare: { center: Point; side: number; rotation: number };
}

export function createSquare([x, y]: Point, side: number): Box {
  return { x: x - side / 2, y: y - side / 2, width: side, height: side };
}

function transformGeometry(house: HouseGeometry, mapPoint: (point: Point) => Point): HouseGeometry {
  return {
    ...house,
    outline: house.outline.map(mapPoint),
    labelArea: house.labelArea.map(mapPoint),
    center: mapPoint(house.center),
    signNumberCenter: mapPoint(house.signNumberCenter),
    coveringSquare: { ...house.coveringSquare, center: mapPoint(house.coveringSquare.center) },
  };
}

/** A North Indian house on the top edge, with its sign number `numberOffset` above its apex. */
function createTopHouse(
  upperVertices: Point[],
  [x, y]: Point,
  { centerY, numberOffset }: { centerY: number; numberOffset: number },
  numberScale: number,
): HouseGeometry {
  const cutOffset = (numberOffset + 7) * numberScale;
  return {
    outline: [...upperVertices, [x, y]],
    labelArea: [...upperVertices, [x + cutOffset, y - cutOffset], [x - cutOffset, y - cutOffset]],
    center: [x, centerY],
    signNumberCenter: [x, y - numberOffset * numberScale],
    signNumberFontSize: SIGN_NUMBER_FONT_SIZE * numberScale,
    coveringSquare: {
      center: [x, y - QUARTER_GRID],
      side: QUARTER_GRID * Math.SQRT2,
      rotation: 45,
    },
  };
}

/** Indexed by house - 1. Houses 4 to 12 are houses 1 to 3 turned anticlockwise. */
function createNorthHouses(numberScale: number): HouseGeometry[] {
  // prettier-ignore
  const first = createTopHouse(
    [[QUARTER_GRID, QUARTER_GRID], [HALF_GRID, 0], [3 * QUARTER_GRID, QUARTER_GRID]],
    [HALF_GRID, HALF_GRID],
    { centerY: QUARTER_GRID, numberOffset: 20 },
    numberScale,
  );
  // prettier-ignore
  const second = createTopHouse(
    [[0, 0], [HALF_GRID, 0]],
    [QUARTER_GRID, QUARTER_GRID],
    { centerY: QUARTER_GRID / 3, numberOffset: 13.5 },
    numberScale,
  );
  const houses = [first, second, transformGeometry(second, ([x, y]) => [y, x])];
  while (houses.length < 12) {
    houses.push(transformGeometry(houses[houses.length - 3], ([x, y]) => [y, GRID_SIZE - x]));
  }
  return houses;
}

/** Indexed by sign. Signs run clockwise from Pisces in the top left corner. */
// prettier-ignore
function createSouthHouses(numberScale: number): HouseGeometry[] {
  const side = QUARTER_GRID;
  const headerHeight = 15 * numberScale;
  const topLeftCell: HouseGeometry = {
    outline: [[0, 0], [side, 0], [side, side], [0, side]],
    labelArea: [[0, headerHeight], [side, headerHeight], [side, side], [0, side]],
    center: [side / 2, side / 2 + 3],
    signNumberCenter: [9 * numberScale, 9 * numberScale],
    signNumberFontSize: SIGN_NUMBER_FONT_SIZE * numberScale,
    coveringSquare: { center: [side / 2, side / 2], side, rotation: 0 },
  };
  const cells = [
    [1, 0], [2, 0], [3, 0], [3, 1], [3, 2], [3, 3], [2, 3], [1, 3], [0, 3], [0, 2], [0, 1], [0, 0],
  ];
  return cells.map(([column, row]) =>
    transformGeometry(topLeftCell, ([x, y]) => [x + column * side, y + row * side]),
  );
}

const DEFAULT_HOUSES = { north: createNorthHouses(1), south: createSouthHouses(1) };
const ENLARGED_TEXT_HOUSES = {
  north: createNorthHouses(ENLARGED_NUMBER_SCALE),
  south: createSouthHouses(ENLARGED_NUMBER_SCALE),
};

/** The North Indian style fixes the houses, and the South Indian style fixes the signs. */
export function getHouseGeometry(
  { house, sign }: { house: number; sign: number },
  style: DiagramStyle,
  fontScale = 1,
): HouseGeometry {
  const { north, south } = fontScale > 1 ? ENLARGED_TEXT_HOUSES : DEFAULT_HOUSES;
  return style === 'north' ? north[house - 1] : south[sign];
}
