import { clampToBirth, listRunningPeriods } from '@/lib/domain/astrology';
import {
  describeDashaBalance,
  formatDashaDate,
  getDashaPeriodName,
} from '@/lib/features/chart/dasha-text';
import type { ProfileChart } from '@/lib/features/chart/types';
import { formatTextRange } from '@/lib/platform/i18n/format-range';
import type { Locale } from '@/lib/platform/i18n/locale';

import { castExploredChart } from './explored-chart';

export interface ExploredDashaText {
  balance: string | null;
  /** Mahadasha first; empty once the cycle has ended. */
  runningPeriods: { name: string; dates: string }[];
}

/** The dasha dates for a birth at `instant`. Null where the profile's dasha is hidden. */
export function describeExploredDashas(
  profileChart: ProfileChart,
  instant: Date,
  now: Date,
  locale: Locale,
): ExploredDashaText | null {
  const { dashas, chartWindow } = castExploredChart(profileChart, instant);
  if (!dashas) return null;
  return {
    balance: describeDashaBalance(dashas, locale),
    runningPeriods: listRunningPeriods(dashas, clampToBirth(now, chartWindow)).map((period) => ({
      name: getDashaPeriodName(dashas, period, locale),
      dates: formatTextRange(
        formatDashaDate(profileChart, period.start, locale),
        formatDashaDate(profileChart, period.end, locale),
        locale,
      ),
    })),
  };
}
