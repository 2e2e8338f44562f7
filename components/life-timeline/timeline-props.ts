import type { ProfileChart } from '@/lib/features/chart/types';

export const TIMELINE_SKELETON_HEIGHT = 500;

export interface LifeTimelineProps {
  title: string;
  profileChart: ProfileChart;
  /** Leaves the slow planets' houses out of today's list. */
  isCompact?: boolean;
}
