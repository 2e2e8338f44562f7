import type { MonthReckoning } from '@/lib/domain/calendar/customs';
import type { DiagramStyle } from '@/lib/domain/diagram';
import type { ProfileChart } from '@/lib/features/chart/types';
import type { Passages } from '@/lib/features/interpretations/passages';
import type { Locale } from '@/lib/platform/i18n/locale';

/** The full report adds every section of the study index. */
export type ReportLength = 'short' | 'full';

export interface ReportInput {
  profileChart: ProfileChart;
  locale: Locale;
  chartStyle: DiagramStyle;
  monthReckoning: MonthReckoning;
  passages: Passages;
  /** The date printed on the report, which also decides the running periods. */
  now: Date;
}
