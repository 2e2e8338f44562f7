import type { ReactElement } from 'react';

import type { ProfileChart } from '@/lib/features/chart/types';

export const TIMELINE_SKELETON_HEIGHT = 500;

export interface LifeTimelineProps {
  title: string;
  profileChart: ProfileChart;
  /** Replaces the list of running factors while the selected date is today. */
  todayContent?: ReactElement;
}
