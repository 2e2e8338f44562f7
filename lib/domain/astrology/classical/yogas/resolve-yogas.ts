import { createSeparationBoundary } from '../../boundaries';
import type { ChartWindow } from '../../chart-window';
import { resolveSector } from '../../resolve-sector';
import {
  combineUncertain,
  listPossibleValues,
  mapUncertain,
  resolveValue,
  type Uncertain,
} from '../../uncertainty';
import { PLANETS } from '../../zodiac';
import { getChartSigns } from '../chart-signs';
import type { YogaChart, YogaPlacement, YogaRule } from './yoga-placement';
import { YOGA_IDS, YOGA_RULES, type YogaId } from './yoga-rules';

/** Both lists are empty when the yoga's pattern is absent. */
export interface YogaEvidence {
  placements: YogaPlacement[];
  cancellations: YogaPlacement[];
}

export interface ResolvedYoga {
  id: YogaId;
  /**
   * `formed` is uncancelled across the birth window, and `possible` in only a part of it.
   * `cancelled` is cancelled wherever its pattern occurs.
   */
  status: 'formed' | 'possible' | 'cancelled' | 'absent';
  evidence: Uncertain<YogaEvidence>;
}

function resolveYogaChart(chartWindow: ChartWindow): Uncertain<YogaChart> {
  const sides = PLANETS.map((planet) =>
    resolveSector(chartWindow, createSeparationBoundary(planet, 'rahu', [])),
  );
  const areOnOneSide = combineUncertain(sides, (...sectors) =>
    sectors.every(({ index }) => index === sectors[0].index),
  );
  return combineUncertain(
    [resolveValue(chartWindow, getChartSigns), areOnOneSide],
    (signs, arePlanetsOnOneSide) => ({ ...signs, arePlanetsOnOneSide }),
  );
}

function findEvidence(rule: YogaRule, chart: YogaChart): YogaEvidence {
  const placements = rule.findPlacements(chart);
  const cancellations = placements.length > 0 ? (rule.findCancellations?.(chart) ?? []) : [];
  return { placements, cancellations };
}

export function isYogaFormed({ placements, cancellations }: YogaEvidence): boolean {
  return placements.length > 0 && cancellations.length === 0;
}

function getYogaStatus(evidence: Uncertain<YogaEvidence>): ResolvedYoga['status'] {
  const candidates = listPossibleValues(evidence);
  if (candidates.every(isYogaFormed)) return 'formed';
  if (candidates.some(isYogaFormed)) return 'possible';
  return candidates.some(({ placements }) => placements.length > 0) ? 'cancelled' : 'absent';
}

/** Without a birth time, the yogas that need the ascendant are left out. */
export function resolveYogas(chartWindow: ChartWindow): ResolvedYoga[] {
  const yogaChart = resolveYogaChart(chartWindow);
  return YOGA_IDS.filter((id) => chartWindow.hasBirthTime || !YOGA_RULES[id].needsAscendant).map(
    (id) => {
      const evidence = mapUncertain(yogaChart, (chart) => findEvidence(YOGA_RULES[id], chart));
      return { id, status: getYogaStatus(evidence), evidence };
    },
  );
}
