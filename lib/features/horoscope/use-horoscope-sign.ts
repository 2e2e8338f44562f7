import { useState } from 'react';

import { listPossibleValues, resolvePlacement, type Uncertain } from '@/lib/domain/astrology';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useSettings } from '@/lib/platform/settings/settings-store';

const DEFAULT_SIGN = 0;

interface HoroscopeSign {
  sign: number;
  /** The active profile's Sun or Moon sign, or null when the reading does not follow a profile. */
  profileSign: Uncertain<number> | null;
  /** Chooses among the candidates of an uncertain `profileSign`. */
  selectCandidate: (sign: number) => void;
}

/** In order of precedence: `linkedSign`, the sign picked earlier, the active profile's sign. */
export function useHoroscopeSign(
  profileChart: ProfileChart | null,
  linkedSign: number | undefined,
): HoroscopeSign {
  const basis = useSettings((settings) => settings.horoscopeBasis);
  const pickedSign = useSettings((settings) => settings.horoscopeSign);
  const [candidate, selectCandidate] = useState<number>();

  const fixedSign = linkedSign ?? pickedSign;
  if (fixedSign !== null || !profileChart) {
    return { sign: fixedSign ?? DEFAULT_SIGN, profileSign: null, selectCandidate };
  }
  const profileSign = resolvePlacement(profileChart.chartWindow, basis).sign;
  const selectedSign = listPossibleValues(profileSign).find((sign) => sign === candidate);
  return { sign: selectedSign ?? profileSign.value, profileSign, selectCandidate };
}
