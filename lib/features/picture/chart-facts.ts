import { buildDetailsRows } from '@/lib/features/chart/details-rows';
import type { Fact } from '@/lib/features/chart/sections/chart-section';
import { listSummaryFacts } from '@/lib/features/chart/summary-facts';
import type { ProfileChart } from '@/lib/features/chart/types';
import type { Locale } from '@/lib/platform/i18n/locale';

/** Each body's sign, and the Moon's nakshatra. */
function listPlacementFacts(profileChart: ProfileChart, locale: Locale): Fact[] {
  return buildDetailsRows(profileChart, locale).flatMap((row) => {
    const fields = row.point === 'moon' ? (['sign', 'nakshatra'] as const) : (['sign'] as const);
    return fields.map((field) => {
      const label = locale.t(`chart:subjects.${field}`, { name: row.name });
      return { label, figure: { subject: label, text: row[field] } };
    });
  });
}

/** The facts on a chart's picture. Without a birth time there is no diagram, so all bodies are listed. */
export function listChartFacts(profileChart: ProfileChart, locale: Locale): Fact[] {
  if (!profileChart.chartWindow.hasBirthTime) return listPlacementFacts(profileChart, locale);
  return listSummaryFacts(profileChart.chartWindow, locale);
}
