import type { DiagramStyle } from '@/lib/domain/diagram';
import type { ChartSection } from '@/lib/features/chart/sections/chart-section';
import type { ProfileChart } from '@/lib/features/chart/types';
import type { Passages } from '@/lib/features/interpretations/passages';
import type { Locale } from '@/lib/platform/i18n/locale';

/** The full report adds every section of the study index. */
export type ReportLength = 'short' | 'full';

export interface ReportInput {
  profileChart: ProfileChart;
  locale: Locale;
  chartStyle: DiagramStyle;
  /** Passed in, because a module that two lazy scripts import joins the first JavaScript. */
  birthSummary: ChartSection;
  passages: Passages;
  /** The date printed on the report, which also decides the running periods. */
  now: Date;
}
