import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInDay } from 'date-fns/constants';

import {
  castChartWindow,
  listDashaPeriods,
  listRunningPeriods,
  resolveDashas,
  resolveRunningLords,
  resolveValue,
  SIGN_IDS,
} from '@/lib/domain/astrology';

/** Gemini rises in Delhi from about 05:27 to 07:42. */
const BIRTH = new Date('1990-06-15T06:30+05:30');

function listSignShares(firstSign, count) {
  return Array.from({ length: count }, (_, index) => ({
    lord: SIGN_IDS[(firstSign + index) % 12],
    years: 1,
  }));
}

/** Two rounds of one year for each sign, starting at birth with the ascendant's. */
const SIGN_SYSTEM = {
  levelCount: 2,
  resolveSequence: (chartWindow) =>
    resolveValue(chartWindow, (chart) => listSignShares(chart.ascendant.sign, 24)),
  listSubPeriodShares: (lord) => listSignShares(SIGN_IDS.indexOf(lord), 12),
};

function castWindow(toleranceMinutes) {
  const [from, to] = [-toleranceMinutes, toleranceMinutes].map((minutes) =>
    addMinutes(BIRTH, minutes),
  );
  return castChartWindow({
    instant: BIRTH,
    from,
    to,
    latitude: 28.61,
    longitude: 77.21,
    hasBirthTime: true,
  });
}

function getInstantAtAge(years) {
  return new Date(BIRTH.getTime() + years * 365.25 * millisecondsInDay);
}

describe('a system that is ruled by signs and starts at birth', () => {
  const chartWindow = castWindow(10);
  const timeline = resolveDashas(chartWindow, SIGN_SYSTEM);

  test('its dates move by the birth time’s tolerance', () => {
    const nominal = getInstantAtAge(1);
    expect(listDashaPeriods(timeline)[0].end).toEqual({
      nominal,
      earliest: addMinutes(nominal, -10),
      latest: addMinutes(nominal, 10),
    });
  });

  test('a lord runs again in the second round', () => {
    const periods = listRunningPeriods(timeline, getInstantAtAge(12.1));
    expect(periods.map(({ lord }) => lord)).toEqual(['gemini', 'cancer']);
  });

  test('its deepest level has no parts', () => {
    const [, antardasha] = listRunningPeriods(timeline, getInstantAtAge(3));
    expect(listDashaPeriods(timeline, antardasha)).toEqual([]);
  });

  test('at the end of a period, a later birth is still inside it', () => {
    const { candidates } = resolveRunningLords(chartWindow, timeline, getInstantAtAge(1));
    expect(candidates).toMatchObject([
      { value: ['cancer', 'cancer'], to: BIRTH },
      { value: ['gemini', 'taurus'], from: BIRTH },
    ]);
  });

  test('it is hidden when its sequence changes within the window', () => {
    expect(resolveDashas(castWindow(120), SIGN_SYSTEM)).toBeNull();
  });
});
