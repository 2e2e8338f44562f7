import {
  COMBUSTION_ORBS,
  mapUncertain,
  resolveCondition,
  type Body,
  type ChartWindow,
  type ResolvedCondition,
  type Uncertain,
} from '@/lib/domain/astrology';
import type { TermId } from '@/lib/features/glossary/term-ids';
import type { Locale } from '@/lib/platform/i18n/locale';

export interface ConditionRow {
  label: string;
  term: TermId;
  text: Uncertain<string>;
}

function createRow<Value>(
  id: keyof ResolvedCondition,
  term: TermId,
  uncertain: Uncertain<Value> | null,
  formatValue: (value: Value) => string,
  { t }: Locale,
): ConditionRow | null {
  return (
    uncertain && {
      label: t(`condition:labels.${id}`),
      term,
      text: mapUncertain(uncertain, formatValue),
    }
  );
}

/** Leaves out the rows that do not apply to `body`, or that need a missing birth time. */
export function buildConditionRows(
  chartWindow: ChartWindow,
  body: Body,
  locale: Locale,
): ConditionRow[] {
  const { t, names } = locale;
  const condition = resolveCondition(chartWindow, body);
  const formatHouses = (houses: number[]): string =>
    locale.formatList(houses.map(names.getOrdinal));
  const formatSigns = (signs: number[]): string => locale.formatList(signs.map(names.getSignName));
  const formatBodies = (bodies: Body[]): string =>
    locale.formatList(bodies.map(names.getBodyName)) || t('condition:none');

  return [
    createRow(
      'dignity',
      'dignity',
      condition.dignity,
      (dignity) => t(`condition:dignities.${dignity}`),
      locale,
    ),
    createRow(
      'combust',
      'combustion',
      condition.combust,
      (isCombust) => t(isCombust ? 'condition:combust' : 'condition:notCombust'),
      locale,
    ),
    createRow('ruledHouses', 'house-ruler', condition.ruledHouses, formatHouses, locale),
    createRow('aspectedHouses', 'aspect', condition.aspectedHouses, formatHouses, locale) ??
      createRow('aspectedSigns', 'aspect', condition.aspectedSigns, formatSigns, locale),
    createRow('aspectedBodies', 'aspect', condition.aspectedBodies, formatBodies, locale),
    createRow('aspectingBodies', 'aspect', condition.aspectingBodies, formatBodies, locale),
    createRow(
      'nakshatraRuler',
      'nakshatra-lord',
      condition.nakshatraRuler,
      names.getBodyName,
      locale,
    ),
    createRow(
      'vargottama',
      'vargottama',
      condition.vargottama,
      (isVargottama) => t(isVargottama ? 'condition:yes' : 'condition:no'),
      locale,
    ),
  ].filter((row) => row !== null);
}

export function describeConditionRule(body: Body, { t }: Locale): string {
  const orbs = COMBUSTION_ORBS[body];
  if (!orbs) return t(body === 'sun' ? 'condition:rules.plain' : 'condition:rules.node');
  const key = orbs.direct === orbs.retrograde ? 'rules.oneOrb' : 'rules.twoOrbs';
  return t(`condition:${key}`, orbs);
}
