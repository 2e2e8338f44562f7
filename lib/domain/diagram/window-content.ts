import { getPlacement } from '@/lib/domain/astrology/cast-chart';
import type { ChartWindow } from '@/lib/domain/astrology/chart-window';
import { resolvePointSign } from '@/lib/domain/astrology/resolve-placement';
import { resolveValue, type Uncertain } from '@/lib/domain/astrology/uncertainty';
import { BODIES } from '@/lib/domain/astrology/zodiac';
import type { ChartPoint } from '@/lib/domain/astrology/zodiac-position';

import { hasRetrogradeMark, type DiagramContent } from './houses';

/** A label gets a "?" when its sign or its retrograde mark changes within `chartWindow`. */
export function buildDiagramContent(
  chartWindow: ChartWindow,
  getSign: (point: ChartPoint) => Uncertain<number>,
): DiagramContent {
  const ascendantSign = getSign('ascendant');
  return {
    ascendant: { sign: ascendantSign.value, uncertain: !ascendantSign.certain },
    bodies: BODIES.map((body) => {
      const sign = getSign(body);
      const retrograde = resolveValue(chartWindow, (chart) =>
        hasRetrogradeMark(getPlacement(chart, body)),
      );
      return {
        body,
        sign: sign.value,
        retrograde: retrograde.value,
        uncertain: !sign.certain || !retrograde.certain,
      };
    }),
  };
}

/** Null without a birth time. */
export function buildNatalDiagram(chartWindow: ChartWindow): DiagramContent | null {
  if (!chartWindow.hasBirthTime) return null;
  return buildDiagramContent(chartWindow, (point) => resolvePointSign(chartWindow, point));
}
