import {
  COMBUSTION_ORBS,
  mapUncertain,
  resolveCondition,
  resolveSunDistance,
  type Body,
  type ChartWindow,
  type ResolvedCondition,
  type Uncertain,
} from '@/lib/domain/astrology';
import type { ChartSection, Fact, Working } from '@/lib/features/chart/sections/chart-section';
import type { TermId } from '@/lib/features/glossary/term-ids';
import { formatDegree } from '@/lib/platform/i18n/format-degree';
import { formatValueRange } from '@/lib/platform/i18n/format-range';
import type { Locale } from '@/lib/platform/i18n/locale';

/** Undefined for the Sun and the nodes, which have no orb. */
function describeCombustionLimit(body: Body, { t }: Locale): string | undefined {
  const orbs = COMBUSTION_ORBS[body];
  return (
    orbs && t(`condition:rules.${orbs.direct === orbs.retrograde ? 'oneOrb' : 'twoOrbs'}`, orbs)
  );
}

function describeConditionRule(body: Body, locale: Locale): string {
  const limit = describeCombustionLimit(body, locale);
  if (limit) return locale.t('condition:rules.withLimit', { limit });
  return locale.t(body === 'sun' ? 'condition:rules.plain' : 'condition:rules.node');
}

function buildCombustionWorking(chartWindow: ChartWindow, body: Body, locale: Locale): Working {
  const label = locale.t('condition:sunDistance');
  const text = formatValueRange(resolveSunDistance(chartWindow, body), formatDegree, locale);
  return {
    facts: [{ label, figure: { subject: label, text } }],
    rule: describeCombustionLimit(body, locale),
  };
}

/** Leaves out the facts that do not apply to `body`, or that need a missing birth time. */
function buildConditionFacts(chartWindow: ChartWindow, body: Body, locale: Locale): Fact[] {
  const { t, names, formatList } = locale;
  function createFact<Value>(
    id: keyof ResolvedCondition,
    term: TermId,
    uncertain: Uncertain<Value> | null,
    formatValue: (value: Value) => string,
    getWorking?: () => Working,
  ): Fact | null {
    if (!uncertain) return null;
    const label = t(`condition:labels.${id}`);
    const subject = t('condition:subject', { name: names.getBodyName(body), label });
    return {
      label,
      term,
      figure: { subject, text: mapUncertain(uncertain, formatValue), getWorking },
    };
  }

  const condition = resolveCondition(chartWindow, body);
  const formatHouses = (houses: number[]): string => formatList(houses.map(names.getOrdinal));
  const formatSigns = (signs: number[]): string => formatList(signs.map(names.getSignName));
  const formatBodies = (bodies: Body[]): string =>
    formatList(bodies.map(names.getBodyName)) || t('condition:none');
  return [
    createFact('dignity', 'dignity', condition.dignity, (id) => t(`condition:dignities.${id}`)),
    createFact(
      'combust',
      'combustion',
      condition.combust,
      (isCombust) => t(isCombust ? 'condition:combust' : 'condition:notCombust'),
      () => buildCombustionWorking(chartWindow, body, locale),
    ),
    createFact('ruledHouses', 'house-ruler', condition.ruledHouses, formatHouses),
    createFact('aspectedHouses', 'aspect', condition.aspectedHouses, formatHouses) ??
      createFact('aspectedSigns', 'aspect', condition.aspectedSigns, formatSigns),
    createFact('aspectedBodies', 'aspect', condition.aspectedBodies, formatBodies),
    createFact('aspectingBodies', 'aspect', condition.aspectingBodies, formatBodies),
    createFact('nakshatraRuler', 'nakshatra-lord', condition.nakshatraRuler, names.getBodyName),
    createFact('vargottama', 'vargottama', condition.vargottama, (isVargottama) =>
      t(isVargottama ? 'condition:yes' : 'condition:no'),
    ),
  ].filter((fact) => fact !== null);
}

export function createConditionSection(body: Body): ChartSection {
  return {
    getTitle: ({ t }) => t('condition:title'),
    buildBlocks: ({ chartWindow }, locale) => [
      { kind: 'facts', facts: buildConditionFacts(chartWindow, body, locale) },
      { kind: 'rule', text: describeConditionRule(body, locale) },
    ],
  };
}
