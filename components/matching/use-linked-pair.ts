import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import type { MatchRole } from '@/lib/domain/astrology';
import { updateSettings } from '@/lib/platform/settings/settings-store';

/** Selects the pair that the URL names, as the source link of a journal answer does. */
export function useLinkedPair(): void {
  const { bride, groom } = useLocalSearchParams<Partial<Record<MatchRole, string>>>();
  useEffect(() => {
    if (!bride || !groom) return;
    // Once stored, the parameters are removed, so that a reload keeps any later selection.
    void updateSettings({ matchingProfileIds: { bride, groom }, matchingSection: 'kootas' }).then(
      () => router.setParams({ bride: undefined, groom: undefined }),
    );
  }, [bride, groom]);
}
