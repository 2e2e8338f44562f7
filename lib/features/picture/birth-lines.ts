import type { BirthProfile } from '@/lib/contract/records';
import { formatBirthLine } from '@/lib/features/chart/birth-line';
import type { Locale } from '@/lib/platform/i18n/locale';

/** One line for each birth. Where there are several, each line starts with the profile's name. */
export function listBirthLines(profiles: BirthProfile[], locale: Locale): string[] {
  return profiles.map((profile) => {
    const birth = formatBirthLine(profile, locale);
    if (profiles.length === 1) return birth;
    return locale.t('picture:namedBirth', { name: profile.name, birth });
  });
}
