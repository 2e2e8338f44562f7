import type { PeriodFactor, PersonalFactor } from '@/lib/domain/readings/personal';
import { getEclipseName } from '@/lib/features/calendar/eclipse-text';
import { describeTransitHouse } from '@/lib/features/transits/transit-houses';
import type { Locale } from '@/lib/platform/i18n/locale';

export function getPeriodLordNames(
  { mahadasha, antardasha }: PeriodFactor,
  { names }: Locale,
): Record<'mahadasha' | 'antardasha', string> {
  return {
    mahadasha: names.getBodyName(mahadasha.lord),
    antardasha: names.getBodyName(antardasha.lord),
  };
}

/** Marks `text` as a possibility when `factor` depends on the birth time. */
export function qualifyText(text: string, factor: PersonalFactor, { t }: Locale): string {
  return factor.isCertain ? text : t('forYou:possible', { text });
}

export function getFactorName(factor: PersonalFactor, locale: Locale): string {
  const { t, names } = locale;
  const body = names.getBodyName(factor.body);
  const house = describeTransitHouse(factor.house, factor.origin, locale);
  switch (factor.kind) {
    case 'period':
      return t('forYou:names.period', getPeriodLordNames(factor, locale));
    case 'return':
      return factor.body === 'rahu'
        ? t('forYou:names.nodalReturn')
        : t('forYou:names.return', { body });
    case 'reversal':
      return t('forYou:names.reversal');
    case 'sade-sati':
      return t(`forYou:names.sadeSati.${factor.phase}`);
    case 'transit':
      return t('forYou:names.inHouse', { subject: body, house });
    case 'eclipse':
      return t('forYou:names.inHouse', { subject: getEclipseName(factor.eclipse, locale), house });
    case 'moon':
      return t('forYou:names.moon', { body, position: names.getOrdinal(factor.house) });
  }
}

/** The name, marked as a possibility when the birth time could change it. */
export function getFactorTitle(factor: PersonalFactor, locale: Locale): string {
  return qualifyText(getFactorName(factor, locale), factor, locale);
}
