import { LANGUAGE_CODES, loadContent } from '@/content/languages';
import { useLazyModule } from '@/lib/platform/query/use-lazy-module';
import { useLocale } from '@/lib/platform/settings/use-locale';

import type { Zones } from './use-zones';

interface ZoneDirectory {
  searchZones: (query: string) => string[];
  /** Undefined for a zone without a country, and until the names have loaded. */
  getCountryName: (zoneId: string) => string | undefined;
}

function loadCountryNames(): Promise<Record<string, string>[]> {
  return Promise.all(LANGUAGE_CODES.map((language) => loadContent(language, 'countries')));
}

/** Names countries in the current language, and finds them by their names in any language. */
export function useZoneDirectory(zones: Zones): ZoneDirectory {
  const { language } = useLocale();
  const { data: nameTables } = useLazyModule('country-names', loadCountryNames);
  const searchZones = zones.createZoneSearch(nameTables);
  return {
    searchZones,
    getCountryName(zoneId) {
      const code = zones.getZoneCountryCode(zoneId);
      return code && nameTables?.[LANGUAGE_CODES.indexOf(language)][code];
    },
  };
}
