import { createAstrologyNames, type AstrologyNames } from '@/lib/platform/i18n/astrology-names';

import type { Settings } from './settings';
import { useSettings } from './settings-store';

/** Shared, because one screen has dozens of components that ask for names. */
const namesByStyle: Partial<Record<Settings['nameStyle'], AstrologyNames>> = {};

function selectNames({ nameStyle }: Settings): AstrologyNames {
  namesByStyle[nameStyle] ??= createAstrologyNames(nameStyle);
  return namesByStyle[nameStyle];
}

/** Names in the style (English or Sanskrit) chosen in Settings. */
export function useAstrologyNames(): AstrologyNames {
  return useSettings(selectNames);
}
