import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import type { SectionChoiceName } from '@/lib/platform/settings/choices';
import { updateSettings, useSettings } from '@/lib/platform/settings/settings-store';

/**
 * A screen's open section: the one in the URL parameter `paramName`, else the remembered one, else
 * the first of `sections`. The URL is not enough, because the tab bar removes its parameters.
 */
export function useSection<Section extends string>(
  choiceName: SectionChoiceName,
  sections: readonly Section[],
  paramName = 'tab',
): [Section, (section: Section) => void] {
  const params = useLocalSearchParams();
  const linkedSection = sections.find((section) => section === params[paramName]);
  const selectedName = useSettings((settings) => linkedSection ?? settings[choiceName]);

  useEffect(() => {
    if (linkedSection) void updateSettings({ [choiceName]: linkedSection });
  }, [choiceName, linkedSection]);

  return [
    sections.find((section) => section === selectedName) ?? sections[0],
    (section) => router.setParams({ [paramName]: section }),
  ];
}
