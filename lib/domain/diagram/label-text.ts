import { splitClusters } from '@/lib/domain/script/devanagari';

import type { HouseLabel } from './houses';

export const UNCERTAINTY_MARK = '?';

/** Advance widths of Noto Sans Devanagari SemiBold in em, for the clusters that labels use. */
// prettier-ignore
const ADVANCE_WIDTHS: Record<string, number> = {
  A: 0.68, B: 0.66, C: 0.64, G: 0.74, J: 0.34, K: 0.65, L: 0.55, M: 0.93, R: 0.65, S: 0.56, V: 0.64,
  a: 0.59, e: 0.59, h: 0.64, k: 0.59, o: 0.62, s: 0.5, u: 0.64, '?': 0.54, '*': 0.61,
  'के': 0.81, 'गु': 0.6, 'चं': 0.68, 'बु': 0.61, 'मं': 0.64, 'रा': 0.71, 'ल': 0.72, 'श': 0.73, 'शु': 0.73,
  // Wider than its advance of 0.72, because its vowel mark overhangs the centred text.
  'सू': 0.96,
};
/** The width of a digit. A translation with new clusters must add them to ADVANCE_WIDTHS. */
const DEFAULT_ADVANCE_WIDTH = 0.57;
/** Keeps a mark clear of the letter before it. */
const RUN_SPACING = 0.05;
const TRANSIT_PADDING = 0.5;

/** A piece of a label. `scale` and `width` are multiples of the house's font size. */
export interface TextRun {
  role: 'name' | 'retrograde' | 'uncertain';
  text: string;
  scale: number;
  width: number;
}

function createRun(role: TextRun['role'], text: string, scale: number): TextRun {
  let advance = 0;
  for (const cluster of splitClusters(text)) {
    advance += ADVANCE_WIDTHS[cluster] ?? DEFAULT_ADVANCE_WIDTH;
  }
  return { role, text, scale, width: advance * scale + RUN_SPACING };
}

export function getLabelScale(label: HouseLabel): number {
  return label.kind === 'value' ? 1.4 : 1;
}

export function splitIntoRuns(label: HouseLabel): TextRun[] {
  const runs = [createRun('name', label.text, getLabelScale(label))];
  if (label.retrogradeMark) runs.push(createRun('retrograde', label.retrogradeMark, 0.72));
  if (label.uncertain) runs.push(createRun('uncertain', UNCERTAINTY_MARK, 1));
  return runs;
}

export function measureRuns(runs: TextRun[]): number {
  return runs.reduce((sum, run) => sum + run.width, 0);
}

/** Width in em, including the pill around a transit. */
export function measureLabel(label: HouseLabel): number {
  return measureRuns(splitIntoRuns(label)) + (label.kind === 'transit' ? TRANSIT_PADDING : 0);
}
