import { mapUncertain } from '@/lib/domain/astrology';
import { type ResolvedYoga, resolveYogas } from '@/lib/domain/astrology/classical/yogas';
import type {
  ChartSection,
  TableBlock,
  TableColumn,
  TableRow,
} from '@/lib/features/chart/sections/chart-section';
import type { Locale } from '@/lib/platform/i18n/locale';

import { describeYogaEvidence } from './describe-placement';
import { describeYogaFrequency, describeYogaMethod } from './yoga-frequency';

function buildYogaRow({ id, evidence }: ResolvedYoga, locale: Locale): TableRow {
  const { name, rule, meaning } = locale.t(`yogas:definitions.${id}`, { returnObjects: true });
  const subject = locale.t('yogas:subject', { name });
  return {
    label: name,
    figures: {
      rule: { subject, text: rule },
      frequency: { subject, text: describeYogaFrequency(id, locale) },
      meaning: { subject, text: meaning },
      placements: {
        subject,
        text: mapUncertain(evidence, (value) => describeYogaEvidence(value, locale)),
      },
    },
  };
}

/** The yogas whose pattern occurs in any part of the birth window. */
export const YOGAS_SECTION: ChartSection = {
  getTitle: ({ t }) => t('yogas:title'),
  getDescription: ({ t }) => t('yogas:introduction'),
  buildBlocks({ chartWindow }, locale) {
    const { t } = locale;
    const yogas = resolveYogas(chartWindow).filter(({ status }) => status !== 'absent');
    if (yogas.length === 0) return [{ kind: 'caption', text: t('yogas:noneFormed') }];
    const label = t('yogas:sections.formed');
    const rows = yogas.map((yoga) => buildYogaRow(yoga, locale));
    const buildTable = (columns: TableColumn[]): TableBlock => ({
      kind: 'table',
      label,
      header: { label, width: 1 },
      columns,
      rows,
    });
    // In one table, the long rules and themes would leave the placements a very narrow column.
    return [
      buildTable([
        { id: 'placements', label: t('yogas:placementsLabel'), width: 3 },
        { id: 'frequency', label: t('yogas:frequency.label'), width: 1 },
      ]),
      buildTable([
        { id: 'rule', label: t('condition:ruleTitle'), width: 2 },
        { id: 'meaning', label: t('yogas:meaningLabel'), width: 2 },
      ]),
      { kind: 'rule', text: describeYogaMethod(locale) },
    ];
  },
};
