import { listPossibleValues, resolvePointSign, type Uncertain } from '@/lib/domain/astrology';
import type { Choices } from '@/lib/platform/settings/choices';
import { updateSettings, useSettings } from '@/lib/platform/settings/settings-store';

import type { ProfileChart } from './types';

export type Luminary = 'sun' | 'moon';

/**
 * The sign of `point` at birth. Its `value` is the user's selection for as long as that remains a
 * candidate, and otherwise the sign at the stated birth time. A selection never makes it `certain`.
 */
export function resolveBirthSign(
  { profile, chartWindow }: ProfileChart,
  point: Luminary | 'ascendant',
  selections: Choices['selectedBirthSigns'],
): Uncertain<number> {
  const birthSign = resolvePointSign(chartWindow, point);
  const selectedSign = selections[profile.id]?.[point];
  const value = listPossibleValues(birthSign).find((sign) => sign === selectedSign);
  return { ...birthSign, value: value ?? birthSign.value };
}

export function useBirthSign(
  profileChart: ProfileChart,
  point: Luminary | 'ascendant',
): Uncertain<number> {
  const selections = useSettings((settings) => settings.selectedBirthSigns);
  return resolveBirthSign(profileChart, point, selections);
}

export function selectBirthSign(profileId: string, luminary: Luminary, sign: number): void {
  const selections = useSettings.getState().selectedBirthSigns;
  const profileSelections = { ...selections[profileId], [luminary]: sign };
  void updateSettings({ selectedBirthSigns: { ...selections, [profileId]: profileSelections } });
}
