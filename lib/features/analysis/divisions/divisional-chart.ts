import {
  CHART_POINTS,
  NAVAMSA,
  resolveDivision,
  type ChartWindow,
  type ResolvedDivision,
} from '@/lib/domain/astrology';
import { buildDiagramContent, type DiagramContent } from '@/lib/domain/diagram';

/** Null when the birth time cannot support the division's ascendant. */
export function buildDivisionDiagram(
  chartWindow: ChartWindow,
  { hasAscendant, placements }: ResolvedDivision,
): DiagramContent | null {
  if (!hasAscendant) return null;
  return buildDiagramContent(chartWindow, (point) => placements[CHART_POINTS.indexOf(point)].sign);
}

/** The Navamsa as the Divisions screen draws it, or null where that screen hides it. */
export function getNavamsaDiagram({
  chartWindow,
}: {
  chartWindow: ChartWindow;
}): DiagramContent | null {
  return buildDivisionDiagram(chartWindow, resolveDivision(chartWindow, NAVAMSA));
}
