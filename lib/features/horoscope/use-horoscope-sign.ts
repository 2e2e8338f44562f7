import { resolveBirthSign } from '@/lib/features/chart/selected-birth-sign';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useSettings } from '@/lib/platform/settings/settings-store';

const DEFAULT_SIGN = 0;

export interface HoroscopeSign {
  sign: number;
  /** The chart whose Sun or Moon sign `sign` is, or null for a general reading. */
  followedChart: ProfileChart | null;
}

/** In order of precedence: `linkedSign`, the sign picked earlier, the active profile's sign. */
export function useHoroscopeSign(
  profileChart: ProfileChart | null,
  linkedSign: number | undefined,
): HoroscopeSign {
  const basis = useSettings((settings) => settings.horoscopeBasis);
  const pickedSign = useSettings((settings) => settings.horoscopeSign);
  const selections = useSettings((settings) => settings.selectedBirthSigns);

  const fixedSign = linkedSign ?? pickedSign;
  if (fixedSign !== null || !profileChart) {
    return { sign: fixedSign ?? DEFAULT_SIGN, followedChart: null };
  }
  const sign = resolveBirthSign(profileChart, basis, selections).value;
  return { sign, followedChart: profileChart };
}
