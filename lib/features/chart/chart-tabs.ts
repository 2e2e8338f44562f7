import type { ProfileChart } from './types';

const CHART_TABS = ['diagram', 'details', 'interpretations', 'dasha'] as const;
export type ChartTab = (typeof CHART_TABS)[number];

/** The tabs that the birth time can support, in display order. */
export function listChartTabs({ chartWindow, dashas }: ProfileChart): ChartTab[] {
  const availability: Record<ChartTab, boolean> = {
    diagram: chartWindow.hasBirthTime,
    details: true,
    interpretations: true,
    dasha: dashas !== null,
  };
  return CHART_TABS.filter((tab) => availability[tab]);
}
