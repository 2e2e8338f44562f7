import {
  DIRECTIONAL_HOUSES,
  type Division,
  getDivisionalSign,
  NAVAMSA,
  type Planet,
  PLANETS,
} from '@/lib/domain/astrology';
import {
  getCheshtaAngle,
  getDebilitationDistance,
  getDecan,
  getDigDistance,
  getHoursFromMidnight,
  getKranti,
  getMoonElongation,
  getSignedAspect,
  getTimeLords,
  getVargaDignity,
  getWholeSignHouse,
  isShadbalaBenefic,
  listWarOpponents,
  type ResolvedShadbala,
  SAPTAVARGA_DIVISIONS,
  type ShadbalaFactors,
  type StrengthId,
  VARGA_VIRUPAS,
} from '@/lib/domain/astrology/classical/shadbala';
import type { Fact } from '@/lib/features/chart/sections/chart-section';
import type { Locale } from '@/lib/platform/i18n/locale';

import { getDivisionLabel } from '../divisions/division-text';
import { createFact } from '../working-facts';
import { formatDecimalRange } from './format-decimal';

type Selector<Value> = (planet: Planet, factors: ShadbalaFactors) => Value;

/** The measurements that the rule of strength `id` reads. Empty for a sum and for a constant. */
export function listStrengthEvidence(
  { getFactorRange, resolveFactor }: ResolvedShadbala,
  planet: Planet,
  id: StrengthId,
  locale: Locale,
): Fact[] {
  const { t, names } = locale;
  function createNumberFact(label: string, select: Selector<number>): Fact {
    const range = getFactorRange((factors) => select(planet, factors));
    return createFact(label, formatDecimalRange(range, 2, locale));
  }
  const createTextFact = (label: string, describe: (factors: ShadbalaFactors) => string): Fact =>
    createFact(label, resolveFactor(describe));
  const getSignName = ({ longitudes }: ShadbalaFactors, division: Division): string =>
    names.getSignName(getDivisionalSign(longitudes[planet], division));

  switch (id) {
    case 'uchcha':
      return [createNumberFact(t('study:shadbala.facts.uchcha'), getDebilitationDistance)];
    case 'saptavargaja':
      return SAPTAVARGA_DIVISIONS.map((division) =>
        createTextFact(getDivisionLabel(division, locale), (factors) => {
          const dignity = getVargaDignity(planet, division, factors);
          const values = { sign: getSignName(factors, division), virupas: VARGA_VIRUPAS[dignity] };
          return t(`study:shadbala.vargas.${dignity}`, values);
        }),
      );
    case 'ojayugma':
      return ([1, NAVAMSA] as const).map((division) =>
        createTextFact(getDivisionLabel(division, locale), (factors) =>
          getSignName(factors, division),
        ),
      );
    case 'kendradi':
    case 'drekkana': {
      const select = id === 'kendradi' ? getWholeSignHouse : getDecan;
      const label = t(`study:shadbala.facts.${id}`);
      return [createTextFact(label, (factors) => names.getOrdinal(select(planet, factors)))];
    }
    case 'dig': {
      const position = names.getOrdinal(DIRECTIONAL_HOUSES[planet]);
      return [createNumberFact(t('study:shadbala.facts.dig', { position }), getDigDistance)];
    }
    case 'natonnata':
      return [
        createNumberFact(t('study:shadbala.facts.natonnata'), (_, factors) =>
          getHoursFromMidnight(factors),
        ),
      ];
    case 'paksha':
      return [
        createNumberFact(t('study:shadbala.facts.paksha'), (_, factors) =>
          getMoonElongation(factors),
        ),
        createTextFact(t('study:shadbala.facts.nature'), (factors) =>
          t(`study:shadbala.${isShadbalaBenefic(planet, factors) ? 'benefic' : 'malefic'}`),
        ),
      ];
    case 'tribhaga':
    case 'abda':
    case 'masa':
    case 'vara':
    case 'hora': {
      const label = t(`study:shadbala.facts.${id}`);
      return [createTextFact(label, (factors) => names.getBodyName(getTimeLords(factors)[id]))];
    }
    case 'ayana':
      return [createNumberFact(t('study:shadbala.facts.ayana'), getKranti)];
    case 'yuddha':
      return [
        createTextFact(t('study:shadbala.facts.yuddha'), (factors) => {
          const opponents = listWarOpponents(planet, factors).map(names.getBodyName);
          return locale.formatList(opponents) || t('condition:none');
        }),
      ];
    case 'cheshta':
      if (planet === 'sun' || planet === 'moon') return [];
      return [createNumberFact(t('study:shadbala.facts.cheshta'), getCheshtaAngle)];
    case 'drik':
      return PLANETS.filter((source) => source !== planet).map((source) =>
        createNumberFact(
          t('study:shadbala.facts.drik', { name: names.getBodyName(source) }),
          (target, factors) => getSignedAspect(source, target, factors),
        ),
      );
    default:
      return [];
  }
}
