import { useState } from 'react';

import type { CalculationOptions } from '@/lib/domain/astrology';
import { type ProfileChanges, useUpdateProfile } from '@/lib/features/profiles/use-update-profile';
import { updateSettings, useCalculationOptions } from '@/lib/platform/settings/settings-store';

import type { Explanation } from './diagnose-printout';

interface ExplanationActions {
  applyExplanation: (explanation: Explanation) => void;
  /** Reverts the latest explanation that was applied. Undefined when there is none. */
  undoExplanation: (() => void) | undefined;
}

/** The settings change only after the profile is saved, so a failed write changes nothing. */
export function useApplyExplanation(profileId: string): ExplanationActions {
  const options = useCalculationOptions();
  const { mutate: updateProfile } = useUpdateProfile(profileId);
  const [undoSteps, setUndoSteps] = useState<
    { changes: ProfileChanges; options: CalculationOptions }[]
  >([]);
  const lastStep = undoSteps.at(-1);
  return {
    applyExplanation: (explanation) =>
      updateProfile(explanation.variant.changes, {
        onSuccess(changes) {
          setUndoSteps([...undoSteps, { changes, options }]);
          void updateSettings(explanation.options);
        },
      }),
    undoExplanation:
      lastStep &&
      (() =>
        updateProfile(lastStep.changes, {
          onSuccess() {
            setUndoSteps(undoSteps.slice(0, -1));
            void updateSettings(lastStep.options);
          },
        })),
  };
}
