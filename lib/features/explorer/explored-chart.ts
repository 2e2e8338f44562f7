import { addMinutes } from 'date-fns/addMinutes';

import { castChartWindow, isExactWindow, resolveDashas } from '@/lib/domain/astrology';
import type { ProfileChart } from '@/lib/features/chart/types';

/** Usually two or three changes of the D9 ascendant on each side. */
export const EXACT_TIME_MARGIN_MINUTES = 30;

/** Gives an exact birth time a window to slide across. `dashas` stays that of the profile. */
export function widenExactWindow(profileChart: ProfileChart): ProfileChart {
  const { chartWindow } = profileChart;
  if (!isExactWindow(chartWindow)) return profileChart;
  const from = addMinutes(chartWindow.instant, -EXACT_TIME_MARGIN_MINUTES);
  const to = addMinutes(chartWindow.instant, EXACT_TIME_MARGIN_MINUTES);
  return {
    ...profileChart,
    chartWindow: castChartWindow({ ...chartWindow, from, to }, chartWindow.options),
  };
}

/** The chart of a birth exactly at `instant`. It has dashas only if the profile has them. */
export function castExploredChart(profileChart: ProfileChart, instant: Date): ProfileChart {
  const birth = { ...profileChart.chartWindow, instant, from: instant, to: instant };
  const chartWindow = castChartWindow(birth, birth.options);
  const dashas = profileChart.dashas && resolveDashas(chartWindow, profileChart.dashas.system);
  return { ...profileChart, chartWindow, dashas };
}
