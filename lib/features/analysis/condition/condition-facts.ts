import {
  type Body,
  type ChartWindow,
  isLunarNode,
  mapUncertain,
  resolveCondition,
  type ResolvedCondition,
  type Uncertain,
} from '@/lib/domain/astrology';
import type { Fact, Working } from '@/lib/features/chart/sections/chart-section';
import type { TermId } from '@/lib/features/glossary/term-ids';
import type { Locale } from '@/lib/platform/i18n/locale';

import {
  buildAspectWorking,
  buildCombustionWorking,
  buildNakshatraRulerWorking,
  buildReceivedAspectWorking,
  buildRulershipWorking,
  buildVargottamaWorking,
} from './condition-workings';
import { buildDignityWorking } from './dignity-working';

type ConditionId = keyof ResolvedCondition;

export type ConditionFact = Fact & { id: ConditionId };

const CONDITION_TERMS: Record<ConditionId, TermId> = {
  dignity: 'dignity',
  combust: 'combustion',
  ruledHouses: 'house-ruler',
  aspectedHouses: 'aspect',
  aspectedSigns: 'aspect',
  aspectedBodies: 'aspect',
  aspectingBodies: 'aspect',
  nakshatraRuler: 'nakshatra-lord',
  vargottama: 'vargottama',
};

/** Leaves out the facts that do not apply to `body`, or that need a missing birth time. */
export function buildConditionFacts(
  chartWindow: ChartWindow,
  body: Body,
  locale: Locale,
): ConditionFact[] {
  const { t, names, formatList } = locale;
  const name = names.getBodyName(body);
  function buildFact<Value>(
    id: ConditionId,
    uncertain: Uncertain<Value> | null,
    formatValue: (value: Value) => string,
    buildWorking: (chartWindow: ChartWindow, body: Body, locale: Locale) => Working,
  ): ConditionFact | null {
    if (!uncertain) return null;
    const label = t(`condition:labels.${id}`);
    const figure = {
      subject: t('condition:subject', { name, label }),
      text: mapUncertain(uncertain, formatValue),
      getWorking: () => buildWorking(chartWindow, body, locale),
    };
    return { id, label, term: CONDITION_TERMS[id], figure };
  }

  const condition = resolveCondition(chartWindow, body);
  const formatHouses = (houses: number[]): string => formatList(houses.map(names.getOrdinal));
  const formatSigns = (signs: number[]): string => formatList(signs.map(names.getSignName));
  const formatBodies = (bodies: Body[]): string =>
    formatList(bodies.map(names.getBodyName)) || t('condition:none');
  const formatCombustion = (isCombust: boolean): string =>
    t(isCombust ? 'condition:combust' : 'condition:notCombust');
  const formatAnswer = (isYes: boolean): string => t(isYes ? 'condition:yes' : 'condition:no');
  return [
    isLunarNode(body)
      ? null
      : buildFact(
          'dignity',
          condition.dignity,
          (id) => t(`condition:dignities.${id}`),
          () => buildDignityWorking(chartWindow, body, locale),
        ),
    buildFact('combust', condition.combust, formatCombustion, buildCombustionWorking),
    buildFact('ruledHouses', condition.ruledHouses, formatHouses, buildRulershipWorking),
    buildFact('aspectedHouses', condition.aspectedHouses, formatHouses, buildAspectWorking) ??
      buildFact('aspectedSigns', condition.aspectedSigns, formatSigns, buildAspectWorking),
    buildFact('aspectedBodies', condition.aspectedBodies, formatBodies, buildAspectWorking),
    buildFact('aspectingBodies', condition.aspectingBodies, formatBodies, () =>
      buildReceivedAspectWorking(chartWindow, body, condition.aspectingBodies, locale),
    ),
    buildFact(
      'nakshatraRuler',
      condition.nakshatraRuler,
      names.getBodyName,
      buildNakshatraRulerWorking,
    ),
    buildFact('vargottama', condition.vargottama, formatAnswer, buildVargottamaWorking),
  ].filter((fact) => fact !== null);
}
