import { AYANAMSA_IDS, DIVISIONS, YONIS } from '@/lib/domain/astrology';
import { YOGA_IDS } from '@/lib/domain/astrology/classical/yogas';
import type { TermId } from '@/lib/features/glossary/term-ids';
import type { Locale } from '@/lib/platform/i18n/locale';

const KOOTA_VALUE_IDS = {
  varna: ['brahmin', 'kshatriya', 'vaishya', 'shudra'],
  vashya: ['quadruped', 'human', 'aquatic', 'wild', 'insect'],
  yoni: YONIS,
  gana: ['deva', 'manushya', 'rakshasa'],
  nadi: ['adi', 'madhya', 'antya'],
} as const;

/** Names that screens show as values of a term, such as "Ekadashi" for `tithi`. Each finds its term. */
export function listValuesByTerm({ t }: Locale): Partial<Record<TermId, string[]>> {
  const limbs = t('panchanga:names', { returnObjects: true });
  const kootaValues = Object.entries(KOOTA_VALUE_IDS).map(([koota, ids]) => [
    koota,
    ids.map((id) => t(`matching:values.${id}`)),
  ]);
  return {
    ...Object.fromEntries(kootaValues),
    aspect: [t('condition:labels.aspectingBodies')],
    ayanamsa: AYANAMSA_IDS.map((id) => t(`chart:ayanamsas.${id}`)),
    choghadiya: Object.values(t('panchanga:choghadiya.names', { returnObjects: true })),
    dignity: Object.values(t('condition:dignities', { returnObjects: true })),
    'divisional-chart': DIVISIONS.flatMap((division) => [
      t(`divisions:charts.${division}.name`),
      `D${division}`,
    ]),
    karana: Object.values(limbs.karanas).flat(),
    'lunar-month': t('calendar:months', { returnObjects: true }),
    'moon-phase': Object.values(t('horoscope:moonShapes', { returnObjects: true })),
    'nitya-yoga': limbs.yogas,
    retrograde: [t('chart:motion.direct')],
    tarabala: t('panchanga:strength.taras', { returnObjects: true }),
    tithi: (['waxing', 'waning'] as const).flatMap((paksha) => [
      ...limbs.tithis.map((name) => t(`panchanga:pakshas.${paksha}.tithi`, { name })),
      t(`panchanga:pakshas.${paksha}.last`),
    ]),
    vara: limbs.varas,
    yoga: YOGA_IDS.map((id) => t(`yogas:definitions.${id}.name`)).flatMap((name) => [
      name,
      t('yogas:subject', { name }),
    ]),
  };
}
