import type { Body } from '@/lib/domain/astrology/zodiac';

import { getHouseGeometry, type Box, type DiagramStyle } from './geometry';
import type { DiagramHouse, HouseLabel } from './houses';
import { placeLabels, type PlacedLabel } from './label-layout';
import { measureRuns, splitIntoRuns, type TextRun } from './label-text';
import { getBaseline, traceRoundedBox, type Shape, type ShapeColor } from './shapes';

const SUPERSCRIPT_RISE = 0.24;

function getRunColor({ kind }: HouseLabel, { role }: TextRun): ShapeColor {
  if (kind === 'transit') return 'onAccent';
  if (kind === 'ascendant' || role === 'uncertain') return 'actionText';
  return role === 'retrograde' ? 'accent' : 'foreground';
}

function tracePill({ x, y, width, height }: Box, overhang: number): string {
  const inset = 0.6;
  return traceRoundedBox(
    { x: x - overhang, y: y + inset, width: width + 2 * overhang, height: height - 2 * inset },
    height / 4,
  );
}

function drawLabel({ label, box, fontSize }: PlacedLabel, selectedBody?: Body | null): Shape[] {
  const shapes: Shape[] = [];
  if (label.kind === 'transit') {
    shapes.push({ kind: 'path', path: tracePill(box, 0), fill: 'accent' });
  }
  if (label.kind === 'natal' && label.body === selectedBody) {
    shapes.push({
      kind: 'path',
      path: tracePill(box, fontSize / 5),
      stroke: 'accent',
      strokeWidth: 1.2,
    });
  }

  const runs = splitIntoRuns(label);
  const baseline = getBaseline(label.text, box.y + box.height / 2, fontSize * runs[0].scale);
  let left = box.x + (box.width - measureRuns(runs) * fontSize) / 2;
  for (const run of runs) {
    shapes.push({
      kind: 'text',
      text: run.text,
      x: left + (run.width * fontSize) / 2,
      y: run.role === 'retrograde' ? baseline - SUPERSCRIPT_RISE * fontSize : baseline,
      fontSize: fontSize * run.scale,
      weight: 'strong',
      fill: getRunColor(label, run),
    });
    left += run.width * fontSize;
  }
  return shapes;
}

/** A house's sign number and labels. */
export function drawHouse(
  house: DiagramHouse,
  style: DiagramStyle,
  selectedBody?: Body | null,
  fontScale = 1,
): Shape[] {
  const geometry = getHouseGeometry(house, style, fontScale);
  const [x, y] = geometry.signNumberCenter;
  const signNumber = String(house.sign + 1);
  return [
    {
      kind: 'text',
      text: signNumber,
      x,
      y: getBaseline(signNumber, y, geometry.signNumberFontSize),
      fontSize: geometry.signNumberFontSize,
      weight: 'regular',
      fill: 'muted',
    },
    ...placeLabels(house.labels, geometry, fontScale).flatMap((label) =>
      drawLabel(label, selectedBody),
    ),
  ];
}
