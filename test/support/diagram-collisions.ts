import { BODIES } from '@/lib/domain/astrology/zodiac';
import { getHouseGeometry } from '@/lib/domain/diagram';

export const ALL_HOUSES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** Eight bodies in `sign`, the most that the sky allows, since Rahu is opposite Ketu. */
export function buildStellium(sign, marks = {}) {
  return BODIES.filter((body) => body !== 'rahu').map((body) => ({ body, sign, ...marks }));
}

export function isBoxInsidePolygon({ x, y, width, height }, polygon) {
  const corners = [
    [x, y],
    [x + width, y],
    [x, y + height],
    [x + width, y + height],
  ];
  const crossProducts = polygon.flatMap(([x1, y1], index) => {
    const [x2, y2] = polygon[(index + 1) % polygon.length];
    return corners.map(
      ([cornerX, cornerY]) => (x2 - x1) * (cornerY - y1) - (y2 - y1) * (cornerX - x1),
    );
  });
  return crossProducts.every((value) => value > 0) || crossProducts.every((value) => value < 0);
}

function hasOverlap(first, second) {
  const tolerance = 1e-6;
  const overlapX =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const overlapY =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return overlapX > tolerance && overlapY > tolerance;
}

/** Describes each of `boxes` ({ text, x, y, width, height }) that meets another box or a line. */
export function findCollisions(boxes, style) {
  const outlines = ALL_HOUSES.map(
    (house) => getHouseGeometry({ house, sign: house - 1 }, style).outline,
  );
  const crossings = boxes
    .filter((box) => !outlines.some((outline) => isBoxInsidePolygon(box, outline)))
    .map((box) => `${box.text} crosses a line`);
  const overlaps = boxes.flatMap((box, index) =>
    boxes
      .slice(index + 1)
      .filter((other) => hasOverlap(box, other))
      .map((other) => `${box.text} overlaps ${other.text}`),
  );
  return [...crossings, ...overlaps];
}
