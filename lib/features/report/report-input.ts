import type { DiagramStyle } from '@/lib/domain/diagram';
import type { ProfileChart } from '@/lib/features/chart/types';
import type { PassagesModule } from '@/lib/features/interpretations/use-passages';
import type { Locale } from '@/lib/platform/i18n/locale';

export interface ReportInput {
  profileChart: ProfileChart;
  locale: Locale;
  chartStyle: DiagramStyle;
  /** Not imported here, because Metro moves what two lazy chunks share into the first download. */
  passages: PassagesModule;
  /** The date printed on the report, which also decides the running mahadasha. */
  now: Date;
}
