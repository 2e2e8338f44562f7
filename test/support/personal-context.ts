import { createPersonalContext, findSlowStays } from '@/lib/domain/readings/personal';
import { computeProfileChart } from '@/lib/features/chart/compute-profile-chart';
import { getTransitInstant } from '@/lib/features/transits/transit-instant';

import { buildProfile } from './records';

export async function computePersonalContext(birth, today) {
  const profileChart = await computeProfileChart(buildProfile(birth));
  const { chartWindow } = profileChart;
  const noon = getTransitInstant(today);
  const stays = findSlowStays({ from: noon, to: noon }, chartWindow.options);
  return { profileChart, noon, context: createPersonalContext(chartWindow, stays) };
}
