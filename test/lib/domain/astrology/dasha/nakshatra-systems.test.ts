import {
  computeCycleStart,
  computeDateShift,
  getDashaYearDays,
  listCyclePeriods,
  locateInZodiac,
  resolveDashas,
  VIMSHOTTARI,
} from '@/lib/domain/astrology';
import { ASHTOTTARI } from '@/lib/domain/astrology/dasha/ashtottari';
import { YOGINI } from '@/lib/domain/astrology/dasha/yogini';
import examples from '@/test/fixtures/reference/worked-examples.json';
import { castWindow } from '@/test/support/window-sampling';

const DAY_MS = 86_400_000;
// prettier-ignore
const YOGINI_LORDS = {
  mangala: 'moon', pingala: 'sun', dhanya: 'jupiter', bhramari: 'mars',
  bhadrika: 'mercury', ulka: 'saturn', siddha: 'venus', sankata: 'rahu',
};

const getLord = (name) => YOGINI_LORDS[name] ?? name;

function buildCycle(system, moon, daysPerYear = getDashaYearDays()) {
  return {
    system,
    sequence: system.listMahadashaShares(locateInZodiac(moon).nakshatra),
    daysPerYear,
  };
}

function listMahadashas({ system, moon, birthUtc }) {
  const cycle = buildCycle(system, moon);
  const cycleStart = computeCycleStart(cycle, moon, new Date(birthUtc));
  return listCyclePeriods(cycle).map(({ lord, startOffset }) => ({
    lord,
    start: new Date(cycleStart + startOffset),
  }));
}

function listCases(field) {
  return [YOGINI, ASHTOTTARI].flatMap((system) =>
    examples[system.id]
      .filter(({ expected }) => expected[field])
      .map((example) => ({ system, ...example })),
  );
}

test.each(listCases('first'))('$system.id starts as in $source', ({ system, moon, expected }) => {
  expect(buildCycle(system, moon).sequence[0].lord).toBe(getLord(expected.first));
});

test.each(listCases('balanceYears'))(
  '$system.id has the balance of $source',
  ({ system, moon, expected, toleranceDays }) => {
    const cycle = buildCycle(system, moon);
    const balanceMs =
      computeCycleStart(cycle, moon, new Date(0)) + listCyclePeriods(cycle)[0].endOffset;
    expect(Math.abs(balanceMs / DAY_MS - expected.balanceYears * 365.25)).toBeLessThan(
      toleranceDays,
    );
  },
);

test.each(listCases('starts'))('$system.id has the dates of $source', (example) => {
  const periods = listMahadashas(example).slice(1);
  example.expected.starts.forEach(([lord, start], index) => {
    expect(periods[index].lord).toBe(getLord(lord));
    expect(Math.abs(periods[index].start - Date.parse(start)) / DAY_MS).toBeLessThan(
      example.toleranceDays,
    );
  });
});

test.each(listCases('startYears'))('$system.id has the years of $source', (example) => {
  expect(listMahadashas(example).map(({ lord, start }) => [lord, start.getUTCFullYear()])).toEqual(
    expect.arrayContaining(example.expected.startYears),
  );
});

test.each(listCases('running'))('$system.id has the running period of $source', (example) => {
  const [[lord, date]] = example.expected.running;
  expect(listMahadashas(example).findLast(({ start }) => start <= new Date(date)).lord).toBe(lord);
});

// The worked example of Bharatiya Jyotish: 21 × 6 ÷ 108 is one year and two months.
test('the Sun’s sub-period in Venus’s Ashtottari period lasts 14 months', () => {
  const cycle = buildCycle(ASHTOTTARI, 30, 360);
  const sun = listCyclePeriods(cycle, listCyclePeriods(cycle)[0]).find(
    ({ lord }) => lord === 'sun',
  );
  expect((sun.endOffset - sun.startOffset) / DAY_MS).toBeCloseTo(14 * 30);
});

test('0° Aries is halfway through Rahu’s Ashtottari arc', () => {
  expect(ASHTOTTARI.getElapsedFraction(0)).toBe(0.5);
});

describe.each([VIMSHOTTARI, YOGINI, ASHTOTTARI])('$id', (system) => {
  const DELHI = { lat: 28.61, lon: 77.21 };

  test('the shift rate is the difference between two births a minute apart', () => {
    const windows = ['00', '01'].map((minute) =>
      castWindow({ ...DELHI, utc: `1990-06-15T01:${minute}Z` }),
    );
    const [start, laterStart] = windows.map(
      (chartWindow) => resolveDashas(chartWindow, system).cycleStart.nominal,
    );
    expect((start - laterStart) / 60_000 / computeDateShift(system, windows[0]).rate).toBeCloseTo(
      1,
      2,
    );
  });

  // In windows.json the Moon enters Uttara Phalguni at 23:24 UTC, within one Ashtottari arc.
  test('an uncertain nakshatra hides it', () => {
    expect(
      resolveDashas(castWindow({ ...DELHI, utc: '2023-09-14T23:09Z' }, 60), system),
    ).toBeNull();
  });
});
