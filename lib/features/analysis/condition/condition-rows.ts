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
import type { AstrologyNames } from '@/lib/platform/i18n/astrology-names';
import { formatList } from '@/lib/platform/i18n/format-list';
import { i18n } from '@/lib/platform/i18n/i18n';

const t = i18n.getFixedT(null, 'condition');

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
): ConditionRow | null {
  return (
    uncertain && { label: t(`labels.${id}`), term, text: mapUncertain(uncertain, formatValue) }
  );
}

/** Leaves out the rows that do not apply to `body`, or that need a missing birth time. */
export function buildConditionRows(
  chartWindow: ChartWindow,
  body: Body,
  names: AstrologyNames,
): ConditionRow[] {
  const condition = resolveCondition(chartWindow, body);
  const formatHouses = (houses: number[]): string => formatList(houses.map(names.getOrdinal));
  const formatSigns = (signs: number[]): string => formatList(signs.map(names.getSignName));
  const formatBodies = (bodies: Body[]): string =>
    formatList(bodies.map(names.getBodyName)) || t('none');

  return [
    createRow('dignity', 'dignity', condition.dignity, (dignity) => t(`dignities.${dignity}`)),
    createRow('combust', 'combustion', condition.combust, (isCombust) =>
      t(isCombust ? 'combust' : 'notCombust'),
    ),
    createRow('ruledHouses', 'house-ruler', condition.ruledHouses, formatHouses),
    createRow('aspectedHouses', 'aspect', condition.aspectedHouses, formatHouses) ??
      createRow('aspectedSigns', 'aspect', condition.aspectedSigns, formatSigns),
    createRow('aspectedBodies', 'aspect', condition.aspectedBodies, formatBodies),
    createRow('aspectingBodies', 'aspect', condition.aspectingBodies, formatBodies),
    createRow('nakshatraRuler', 'nakshatra-lord', condition.nakshatraRuler, names.getBodyName),
    createRow('vargottama', 'vargottama', condition.vargottama, (isVargottama) =>
      t(isVargottama ? 'yes' : 'no'),
    ),
  ].filter((row) => row !== null);
}

export function describeConditionRule(body: Body): string {
  const orbs = COMBUSTION_ORBS[body];
  if (!orbs) return t(body === 'sun' ? 'rules.plain' : 'rules.node');
  const key = orbs.direct === orbs.retrograde ? 'rules.oneOrb' : 'rules.twoOrbs';
  return t(key, orbs);
}
