import { useMemo } from 'react';

import { createAstrologyNames, type AstrologyNames } from '@/lib/i18n/astrology-names';

import { useSettings } from './settings-store';

/** Names in the style (English or Sanskrit) chosen in Settings. */
export function useAstrologyNames(): AstrologyNames {
  const nameStyle = useSettings((settings) => settings.nameStyle);
  return useMemo(() => createAstrologyNames(nameStyle), [nameStyle]);
}
