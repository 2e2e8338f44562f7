import type { ProfileChart } from '@/lib/chart/types';
import type { DiagramStyle } from '@/lib/diagram';
import type { AstrologyNames } from '@/lib/i18n/astrology-names';
import type { PassagesModule } from '@/lib/interpretations/use-passages';

export interface ReportInput {
  profileChart: ProfileChart;
  names: AstrologyNames;
  chartStyle: DiagramStyle;
  /** Not imported here, because Metro moves what two lazy chunks share into the first download. */
  passages: PassagesModule;
  /** The date printed on the report, which also decides the running mahadasha. */
  now: Date;
}
