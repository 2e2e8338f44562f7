import type { ProfileChart } from '@/lib/chart/types';
import type { DiagramStyle } from '@/lib/diagram';
import type { AstrologyNames } from '@/lib/i18n/astrology-names';

export interface ReportInput {
  profileChart: ProfileChart;
  names: AstrologyNames;
  chartStyle: DiagramStyle;
  /** The date printed on the report, which also decides the running mahadasha. */
  now: Date;
}
