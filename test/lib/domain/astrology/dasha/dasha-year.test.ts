import { millisecondsInDay } from 'date-fns/constants';

import {
  castChartWindow,
  listDashaPeriods,
  resolveDashas,
  VIMSHOTTARI,
} from '@/lib/domain/astrology';

const instant = new Date('1990-06-15T01:00:00Z');
const BIRTH = {
  instant,
  from: instant,
  to: instant,
  latitude: 28.61,
  longitude: 77.21,
  hasBirthTime: true,
};

test.each([
  [undefined, 7305],
  ['julian', 7305],
  ['savana', 7200],
  ['sidereal', 7305.127],
])('with dashaYear %s, Venus’s twenty years last %d days', (dashaYear, expectedDays) => {
  const chartWindow = castChartWindow(BIRTH, { ayanamsa: 'lahiri', node: 'mean', dashaYear });
  const periods = listDashaPeriods(resolveDashas(chartWindow, VIMSHOTTARI));
  const { start, end } = periods.find(({ lord }) => lord === 'venus');

  expect((end.nominal - start.nominal) / millisecondsInDay).toBeCloseTo(expectedDays, 3);
});
