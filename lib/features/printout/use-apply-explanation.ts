import isEqual from 'fast-deep-equal';

import type { BirthProfile } from '@/lib/contract/records';
import { useUpdateProfile } from '@/lib/features/profiles/use-update-profile';
import type { ChartBasis } from '@/lib/platform/settings/choices';
import {
  updateSettings,
  useCalculationOptions,
  useSettings,
} from '@/lib/platform/settings/settings-store';

import type { Explanation } from './diagnose-printout';

interface ExplanationActions {
  applyExplanation: (explanation: Explanation) => void;
  /** Undefined when none was applied, or when it would overwrite a later change. */
  undoExplanation: (() => void) | undefined;
}

function getChartBasis(profile: BirthProfile, options: ChartBasis['options']): ChartBasis {
  const { birthTime, utcOffsetMin, offsetOverrideSec = null, possibleOffsetsSec = null } = profile;
  return { clock: { birthTime, utcOffsetMin, offsetOverrideSec, possibleOffsetsSec }, options };
}

/** The settings change only after the profile is saved, so a failed write changes nothing. */
export function useApplyExplanation(profile: BirthProfile): ExplanationActions {
  const current = getChartBasis(profile, useCalculationOptions());
  const applied = useSettings((settings) => settings.appliedPrintout);
  const canUndo = applied?.profileId === profile.id && isEqual(applied.after, current);
  const { mutate: updateProfile } = useUpdateProfile(profile.id);

  function saveBasis({ clock, options }: ChartBasis, appliedPrintout: typeof applied): void {
    updateProfile(isEqual(clock, current.clock) ? {} : clock, {
      onSuccess: () => void updateSettings({ ...options, appliedPrintout }),
    });
  }

  return {
    applyExplanation({ variant, options }) {
      const before = canUndo ? applied.before : current;
      const after = getChartBasis(variant.profile, options);
      saveBasis(after, { profileId: profile.id, before, after });
    },
    undoExplanation: canUndo ? () => saveBasis(applied.before, null) : undefined,
  };
}
