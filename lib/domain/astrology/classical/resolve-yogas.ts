import type { ChartWindow } from '../chart-window';
import { mapUncertain, resolveValue, type Uncertain } from '../uncertainty';
import { getChartSigns } from './chart-signs';
import { YOGA_IDS, YOGA_RULES, type YogaId, type YogaPlacement } from './yoga-rules';

export interface ResolvedYoga {
  id: YogaId;
  /** `possible` means formed in only a part of the birth window. */
  status: 'formed' | 'possible' | 'absent';
  /** Empty wherever the yoga is not formed. */
  placements: Uncertain<YogaPlacement[]>;
}

/** Without a birth time, the yogas that need the ascendant are left out. */
export function resolveYogas(chartWindow: ChartWindow): ResolvedYoga[] {
  const signs = resolveValue(chartWindow, getChartSigns);
  return YOGA_IDS.filter((id) => chartWindow.hasBirthTime || !YOGA_RULES[id].needsAscendant).map(
    (id) => {
      const placements = mapUncertain(signs, YOGA_RULES[id].findPlacements);
      const isFormed = mapUncertain(placements, (list) => list.length > 0);
      if (!isFormed.certain) return { id, status: 'possible', placements };
      return { id, status: isFormed.value ? 'formed' : 'absent', placements };
    },
  );
}
