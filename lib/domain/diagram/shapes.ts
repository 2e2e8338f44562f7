import { containsDevanagari } from '@/lib/contract/search-text';

import type { Box, Point } from './geometry';

/** The theme's colour tokens that a diagram uses. */
export type ShapeColor =
  | 'card'
  | 'stripe'
  | 'line'
  | 'foreground'
  | 'muted'
  | 'action'
  | 'actionText'
  | 'actionTint'
  | 'accent'
  | 'accentTint'
  | 'onAccent';

export interface PathShape {
  kind: 'path';
  path: string;
  fill?: ShapeColor;
  stroke?: ShapeColor;
  strokeWidth?: number;
}

/** `x` is the text's centre and `y` its baseline. */
export interface TextShape {
  kind: 'text';
  text: string;
  x: number;
  y: number;
  fontSize: number;
  weight: 'regular' | 'strong';
  fill: ShapeColor;
}

/** The screen and the PDF each render a list of shapes, and decide nothing themselves. */
export type Shape = PathShape | TextShape;

/** In em above the baseline: the middle of a capital. Devanagari leaves room for a mark below. */
const TEXT_MIDDLES = { latin: 0.35, devanagari: 0.27 };

/** The baseline that centres `text` on `centerY`. */
export function getBaseline(text: string, centerY: number, fontSize: number): number {
  return centerY + TEXT_MIDDLES[containsDevanagari(text) ? 'devanagari' : 'latin'] * fontSize;
}

export function tracePolygon(points: Point[]): string {
  return `M${points.map((point) => point.join(' ')).join('L')}Z`;
}

export function traceRoundedBox({ x, y, width, height }: Box, radius: number): string {
  const [right, bottom] = [x + width, y + height];
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${x + radius} ${y}H${right - radius}${arc} ${radius} ${radius}` +
    `V${bottom - radius}${arc} ${-radius} ${radius}H${x + radius}${arc} ${-radius} ${-radius}` +
    `V${y + radius}${arc} ${radius} ${-radius}Z`
  );
}

export function traceStar([x, y]: Point, radius: number): string {
  const tips = [`${x + radius} ${y}`, `${x} ${y + radius}`, `${x - radius} ${y}`];
  const topTip = `${x} ${y - radius}`;
  return `M${[topTip, ...tips, topTip].join(`Q${x} ${y} `)}Z`;
}
