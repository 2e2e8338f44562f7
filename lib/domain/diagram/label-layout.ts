import { containsDevanagari } from '@/lib/contract/search-text';

import type { Box, HouseGeometry, Point } from './geometry';
import type { HouseLabel } from './houses';
import { getLabelScale, measureLabel } from './label-text';

export interface PlacedLabel {
  label: HouseLabel;
  box: Box;
  fontSize: number;
}

/** `lineHeight` and `gap` are multiples of `fontSize`. */
interface Typesetting {
  fontSize: number;
  lineHeight: number;
  gap: number;
}

/** The largest font size at the system's default text size. */
const DEFAULT_FONT_SIZE = 13;

/** Tried in order. The tight ones are reached only by a crowded house with marks or transits. */
const TYPESETTINGS: Typesetting[] = [
  ...[20, 18, 16, 14, 13].map((fontSize) => ({ fontSize, lineHeight: 1.35, gap: 0.4 })),
  ...[12, 11, 10].map((fontSize) => ({ fontSize, lineHeight: 1.35, gap: 0.28 })),
  ...[10, 9, 8, 7, 6].map((fontSize) => ({ fontSize, lineHeight: 1.12, gap: 0.2 })),
];

/** Vowel marks reach from 0.28 em below the baseline to 0.91 em above it. */
const MIN_DEVANAGARI_LINE_HEIGHT = 1.3;

/** Vertical offsets of the block of rows from the house's centre, nearest first. */
const BLOCK_OFFSETS = [0, 2, -2, 4, -4, 6, -6, 8, -8];
const HORIZONTAL_PADDING = 2;
const VERTICAL_PADDING = 1;

/** The x of each point at which the horizontal line at `y` meets an edge of `polygon`. */
function intersectPolygon(polygon: Point[], y: number): number[] {
  return polygon.flatMap(([x1, y1], index) => {
    const [x2, y2] = polygon[(index + 1) % polygon.length];
    const isCrossed = y1 !== y2 && (y - y1) * (y - y2) <= 0;
    return isCrossed ? [x1 + ((x2 - x1) * (y - y1)) / (y2 - y1)] : [];
  });
}

/** The widest box from `y` to `y + height` inside the convex `area`. */
function inscribeRow(area: Point[], y: number, height: number): Box {
  const top = intersectPolygon(area, y);
  const bottom = intersectPolygon(area, y + height);
  const left = Math.max(Math.min(...top), Math.min(...bottom)) + HORIZONTAL_PADDING;
  const right = Math.min(Math.max(...top), Math.max(...bottom)) - HORIZONTAL_PADDING;
  return { x: left, y, width: right - left, height };
}

/** Every stack of rows that the house can hold, the most central and compact first. */
function* generateRowStacks(
  { labelArea, center }: HouseGeometry,
  rowHeight: number,
  labelCount: number,
): Generator<Box[]> {
  const vertexYs = labelArea.map(([, y]) => y);
  const minY = Math.min(...vertexYs) + VERTICAL_PADDING;
  const maxY = Math.max(...vertexYs) - VERTICAL_PADDING;
  // A tall, narrow house starts with more rows.
  const vertexXs = labelArea.map(([x]) => x);
  const aspectRatio = Math.max(1, (maxY - minY) / (Math.max(...vertexXs) - Math.min(...vertexXs)));
  const minRowCount = Math.min(labelCount, Math.round(Math.sqrt(labelCount * aspectRatio)));
  for (const offset of BLOCK_OFFSETS) {
    for (let rowCount = minRowCount; rowCount <= labelCount; rowCount++) {
      const top = center[1] + offset - (rowCount * rowHeight) / 2;
      if (top < minY || top + rowCount * rowHeight > maxY) break;
      yield Array.from({ length: rowCount }, (_, rowIndex) =>
        inscribeRow(labelArea, top + rowIndex * rowHeight, rowHeight),
      );
    }
  }
}

function measureRow(widths: number[], gap: number): number {
  return widths.reduce((sum, width) => sum + gap + width, -gap);
}

/** How many of `widths`, taken in order, fit when each of `rows` is filled in turn. */
function countFittingLabels(widths: number[], rows: Box[], gap: number): number {
  let count = 0;
  for (const row of rows) {
    let freeWidth = row.width;
    while (count < widths.length && widths[count] <= freeWidth) freeWidth -= widths[count++] + gap;
  }
  return count;
}

/** Centres labels in `rows`, in proportion to each row's width. All of `widths` must fit. */
function distributeLabels(widths: number[], rows: Box[], gap: number): Box[] {
  if (widths.length === 0) return [];
  const [row, ...laterRows] = rows;
  const totalWidth = rows.reduce((sum, { width }) => sum + width, 0);
  const share = Math.max(1, Math.round((widths.length * row.width) / totalWidth));
  let count = Math.min(share, countFittingLabels(widths, [row], gap));
  while (count + countFittingLabels(widths.slice(count), laterRows, gap) < widths.length) count++;

  const rowWidths = widths.slice(0, count);
  const left = row.x + (row.width - measureRow(rowWidths, gap)) / 2;
  const boxes = rowWidths.map((width, index) => ({
    ...row,
    x: left + measureRow(rowWidths.slice(0, index), gap) + gap,
    width,
  }));
  return [...boxes, ...distributeLabels(widths.slice(count), laterRows, gap)];
}

/** Sets `labels` in centred rows, in the largest type that `fontScale` allows and the house fits. */
export function placeLabels(
  labels: HouseLabel[],
  geometry: HouseGeometry,
  fontScale = 1,
): PlacedLabel[] {
  if (labels.length === 0) return [];
  const emWidths = labels.map(measureLabel);
  const maxScale = Math.max(...labels.map(getLabelScale));
  const isDevanagari = labels.some(({ text }) => containsDevanagari(text));
  const minLineHeight = isDevanagari ? MIN_DEVANAGARI_LINE_HEIGHT : 0;
  const maxFontSize = DEFAULT_FONT_SIZE * Math.max(fontScale, 1);
  for (const { fontSize, lineHeight, gap } of TYPESETTINGS) {
    if (fontSize > maxFontSize) continue;
    const widths = emWidths.map((width) => width * fontSize);
    const rowHeight = fontSize * maxScale * Math.max(lineHeight, minLineHeight);
    for (const rows of generateRowStacks(geometry, rowHeight, labels.length)) {
      if (countFittingLabels(widths, rows, gap * fontSize) < labels.length) continue;
      const boxes = distributeLabels(widths, rows, gap * fontSize);
      return labels.map((label, index) => ({ label, box: boxes[index], fontSize }));
    }
  }
  throw new RangeError(
    `${labels.length} labels do not fit one house; the limit is the ascendant, 8 bodies and 8 transits`,
  );
}
