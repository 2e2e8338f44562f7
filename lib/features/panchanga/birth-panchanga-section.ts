import { mapUncertain, resolveBirthPanchanga } from '@/lib/domain/astrology';
import type { ChartSection } from '@/lib/features/chart/sections/chart-section';

import { getLimbName, LIMB_TERMS } from './limb-names';

export const BIRTH_PANCHANGA_SECTION: ChartSection = {
  getTitle: ({ t }) => t('panchanga:birth.title'),
  getDescription: ({ t }) => t('panchanga:birth.description'),
  buildBlocks({ chartWindow, profile, clock }, locale) {
    const { t } = locale;
    const { limbs, hasSunrise } = resolveBirthPanchanga(
      chartWindow,
      profile.birthDate,
      clock.offset.seconds,
    );
    const facts = limbs.map(({ limb, index }) => {
      const label = t(`panchanga:limbs.${limb}`);
      const figure = {
        subject: t('panchanga:birth.subject', { limb: label }),
        text: mapUncertain(index, (value) => getLimbName(limb, value, locale)),
      };
      return { label, term: LIMB_TERMS[limb], figure };
    });
    return [
      { kind: 'facts', facts },
      { kind: 'caption', text: t(`panchanga:birth.${hasSunrise ? 'varaRule' : 'noSunrise'}`) },
    ];
  },
};
