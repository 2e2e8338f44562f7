import type { BirthProfile } from '@/lib/contract/records';
import type { CalculationOptions, Uncertain } from '@/lib/domain/astrology';
import { type KundliFacts, resolveKundliFacts } from '@/lib/domain/printout/kundli-spans';
import { computeProfileChart } from '@/lib/features/chart/compute-profile-chart';
import type { ProfileChart } from '@/lib/features/chart/types';
import { UNKNOWN_TIME_FIELDS } from '@/lib/features/profiles/birth-time';

export interface BirthDay {
  /** The chart over the whole civil day, whatever time the profile has. */
  dayChart: ProfileChart;
  dayFacts: Uncertain<KundliFacts>;
}

export async function computeBirthDay(
  profile: BirthProfile,
  options?: CalculationOptions,
): Promise<BirthDay> {
  // `possibleOffsetsSec` would extend the window into the neighbouring dates.
  const dayChart = await computeProfileChart(
    { ...profile, ...UNKNOWN_TIME_FIELDS, possibleOffsetsSec: null },
    options,
  );
  return { dayChart, dayFacts: resolveKundliFacts(dayChart.chartWindow) };
}
