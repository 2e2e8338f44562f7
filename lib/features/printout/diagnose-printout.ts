import type { BirthProfile } from '@/lib/contract/records';
import type { CalculationOptions } from '@/lib/domain/astrology';
import {
  countCauses,
  explainPrintout,
  type Hypothesis,
} from '@/lib/domain/printout/explain-printout';
import type { Printout } from '@/lib/domain/printout/printout';

import { listProfileVariants, type ProfileVariant } from './profile-variants';

export type Explanation = Hypothesis<ProfileVariant>;

export interface Diagnosis {
  /** The profile and settings as they are. */
  current: Explanation;
  fitsCurrent: boolean;
  /** Fewest causes first. With `fitsCurrent`, the single changes that the printout cannot rule out. */
  explanations: Explanation[];
}

export async function diagnosePrintout(
  printout: Printout,
  profile: BirthProfile,
  options: Required<CalculationOptions>,
  now: Date,
): Promise<Diagnosis> {
  const variants = await listProfileVariants(profile, now);
  const hypotheses = explainPrintout(printout, variants, options);
  const fitsCurrent = hypotheses.some((hypothesis) => countCauses(hypothesis) === 0);
  return {
    current: { variant: variants[0], options, settingCauses: [] },
    fitsCurrent,
    explanations: fitsCurrent
      ? hypotheses.filter((hypothesis) => countCauses(hypothesis) === 1)
      : hypotheses,
  };
}
