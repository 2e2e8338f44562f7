import {
  type ChartWindow,
  combineUncertain,
  EXALTATION_POINTS,
  getDebilitationSign,
  getDignityDegrees,
  getRelationship,
  mapUncertain,
  MOOLATRIKONA_RANGES,
  type Planet,
  resolveDignity,
  resolvePointSign,
  SIGN_RULERS,
} from '@/lib/domain/astrology';
import type { Working } from '@/lib/features/chart/sections/chart-section';
import type { Locale } from '@/lib/platform/i18n/locale';

import { createFact, createPositionFact } from '../working-facts';

export function buildDignityWorking(
  chartWindow: ChartWindow,
  planet: Planet,
  locale: Locale,
): Working {
  const { t, names } = locale;
  const name = names.getBodyName(planet);
  const sign = resolvePointSign(chartWindow, planet);
  const ruler = mapUncertain(sign, (value) => SIGN_RULERS[value]);
  const friendship = mapUncertain(ruler, (other) =>
    t(`condition:relationships.${other === planet ? 'itself' : getRelationship(planet, other)}`),
  );
  const degrees = combineUncertain([sign, resolveDignity(chartWindow, planet)], (value, dignity) =>
    t('condition:working.degrees', {
      ...getDignityDegrees(planet, value, dignity),
      sign: names.getSignName(value),
    }),
  );
  const moolatrikona = MOOLATRIKONA_RANGES[planet];
  return {
    facts: [
      createPositionFact(chartWindow, planet, locale),
      createFact(t('condition:working.ruler'), mapUncertain(ruler, names.getBodyName)),
      createFact(t('condition:working.friendship', { name }), friendship),
      createFact(t('condition:working.range'), degrees),
    ],
    rule: t('condition:rules.dignity', {
      ...moolatrikona,
      name,
      sign: names.getSignName(moolatrikona.sign),
      exaltation: names.getSignName(EXALTATION_POINTS[planet].sign),
      debilitation: names.getSignName(getDebilitationSign(planet)),
    }),
  };
}
