import { CHART_POINTS, type ChartWindow, type ResolvedDivision } from '@/lib/domain/astrology';
import { buildDiagramContent, type DiagramContent } from '@/lib/domain/diagram';

/** Null when the birth time cannot support the division's ascendant. */
export function buildDivisionDiagram(
  chartWindow: ChartWindow,
  { hasAscendant, placements }: ResolvedDivision,
): DiagramContent | null {
  if (!hasAscendant) return null;
  return buildDiagramContent(chartWindow, (point) => placements[CHART_POINTS.indexOf(point)].sign);
}
