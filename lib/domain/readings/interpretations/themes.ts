import type { ChartPoint } from '@/lib/domain/astrology';

import type { UncertainSubject } from './chart-subjects';

export const THEMES = ['self', 'feeling', 'love', 'work', 'growth'] as const;
export type Theme = (typeof THEMES)[number];

const THEMES_BY_POINT: Record<ChartPoint, Theme> = {
  ascendant: 'self',
  sun: 'self',
  moon: 'feeling',
  venus: 'love',
  mars: 'work',
  mercury: 'work',
  saturn: 'work',
  jupiter: 'growth',
  rahu: 'growth',
  ketu: 'growth',
};

// prettier-ignore
const THEMES_BY_HOUSE: Record<number, Theme> = {
  1: 'self', 2: 'self',
  4: 'feeling', 12: 'feeling',
  5: 'love', 7: 'love', 11: 'love',
  3: 'work', 6: 'work', 10: 'work',
  8: 'growth', 9: 'growth',
};

/** A natal placement takes the theme of its house when that is certain, and else of its point. */
export function getPlacementTheme({ value: subject, certain }: UncertainSubject): Theme {
  if (subject.kind === 'mahadasha') return 'growth';
  return subject.kind === 'house' && certain
    ? THEMES_BY_HOUSE[subject.house]
    : THEMES_BY_POINT[subject.point];
}
