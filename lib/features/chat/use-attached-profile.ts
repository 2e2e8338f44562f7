import type { BirthProfile } from '@/lib/contract/records';
import { useActiveProfile } from '@/lib/features/profiles/use-birth-profiles';
import { useSettings } from '@/lib/platform/settings/settings-store';

/** The profile whose chart goes with the next message, or null. */
export function useAttachedProfile(): BirthProfile | null {
  const attachChart = useSettings((settings) => settings.attachChart);
  const profile = useActiveProfile().data ?? null;
  return attachChart ? profile : null;
}
