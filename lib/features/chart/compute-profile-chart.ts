import type { BirthProfile } from '@/lib/contract/records';
import {
  type CalculationOptions,
  castChartWindow,
  resolveDashas,
  VIMSHOTTARI,
} from '@/lib/domain/astrology';

import { resolveBirthWindow } from './birth-window';
import type { ProfileChart } from './types';

/** Loads the zone data. Screens use `loadProfileChart`, which avoids that when it can. */
export async function computeProfileChart(
  profile: BirthProfile,
  options?: CalculationOptions,
): Promise<ProfileChart> {
  const { birth, clock } = await resolveBirthWindow(profile);
  const chartWindow = castChartWindow(birth, options);
  return { profile, chartWindow, clock, dashas: resolveDashas(chartWindow, VIMSHOTTARI) };
}
