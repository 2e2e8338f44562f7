import type { Language, Strings } from '@/content/languages';
import type { Locale } from '@/lib/platform/i18n/locale';

type AlmanacNames = Strings['panchanga']['names'] & { months: string[] };

const namesByLanguage: Partial<Record<Language, AlmanacNames>> = {};

/** Cached because `returnObjects` translates every item of a list on each call. */
export function getAlmanacNames({ language, t }: Locale): AlmanacNames {
  return (namesByLanguage[language] ??= {
    ...t('panchanga:names', { returnObjects: true }),
    months: t('calendar:months', { returnObjects: true }),
  });
}
