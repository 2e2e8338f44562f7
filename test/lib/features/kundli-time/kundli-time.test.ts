import { resolvePointSign } from '@/lib/domain/astrology';
import { findKundliSpans } from '@/lib/domain/printout/kundli-spans';
import { containsInstant, getSpanDuration } from '@/lib/domain/time/time-span';
import { computeProfileChart } from '@/lib/features/chart/compute-profile-chart';
import { createApproximateTime } from '@/lib/features/kundli-time/approximate-time';
import { computeBirthDay } from '@/lib/features/kundli-time/birth-day';
import { buildProfile } from '@/test/support/records';

import { buildBirthProfile, REFERENCE_BIRTHS } from '../printout/printout-generator';

const LONDON = { latitude: 51.51, longitude: -0.13, timeZoneId: 'Europe/London', utcOffsetMin: 0 };
const SIGNS = [...Array(12).keys()];

test.each(REFERENCE_BIRTHS.filter(({ chart }) => chart.tag === 'india'))(
  'the kundli of $chart.utc gives one span of under 20 minutes that holds the birth',
  async (birth) => {
    const { ascendant, bodies } = birth.chart;
    const padaIndex = Math.floor(bodies.moon.lon * 0.3);
    const { dayFacts } = await computeBirthDay(buildBirthProfile(birth, birth.offset.seconds));

    const spans = findKundliSpans(dayFacts, {
      ascendantSign: Math.floor(ascendant / 30),
      navamsaSign: Math.floor(ascendant * 0.3) % 12,
      moonPada: { nakshatra: Math.floor(padaIndex / 4), pada: (padaIndex % 4) + 1 },
    });

    expect(spans).toHaveLength(1);
    expect(containsInstant(spans[0], birth.instant)).toBe(true);
    expect(getSpanDuration(spans[0])).toBeLessThan(20 * 60_000);
  },
);

test('the sign that is rising at midnight has a span at each end of the day', async () => {
  const { dayChart, dayFacts } = await computeBirthDay(buildProfile());

  // With the Sun at the end of Taurus, Aquarius is rising in Delhi at midnight.
  expect(findKundliSpans(dayFacts, { ascendantSign: 10 })).toMatchObject([
    { from: dayChart.chartWindow.from },
    { to: dayChart.chartWindow.to },
  ]);
});

test('a navamsa that the ascendant’s sign does not contain gives no span', async () => {
  const { dayFacts } = await computeBirthDay(buildProfile());

  expect(findKundliSpans(dayFacts, { ascendantSign: 0, navamsaSign: 11 })).toEqual([]);
});

test.each([
  ['an ordinary day', {}],
  ['a day with a repeated hour', { ...LONDON, birthDate: '2021-10-31' }],
  ['a day with a skipped hour', { ...LONDON, birthDate: '2021-03-28' }],
  ['a day in local mean time', { birthDate: '1880-02-03' }],
  [
    'an unsure offset',
    {
      birthDate: '1940-05-01',
      latitude: 19.07,
      longitude: 72.88,
      possibleOffsetsSec: [19_800, 17_460],
    },
  ],
])(
  'for %s, each saved time gives a certain ascendant in the kundli’s sign',
  async (_, overrides) => {
    const profile = buildProfile({ ...overrides, birthTime: null, timeCertainty: 'unknown' });
    const { dayChart, dayFacts } = await computeBirthDay(profile);

    for (const ascendantSign of SIGNS) {
      const times = findKundliSpans(dayFacts, { ascendantSign }).map((span) =>
        createApproximateTime(dayChart, span),
      );
      const { changes } = times.find(({ isWidened }) => !isWidened);
      const { chartWindow } = await computeProfileChart({ ...profile, ...changes });
      expect(resolvePointSign(chartWindow, 'ascendant')).toMatchObject({
        value: ascendantSign,
        certain: true,
      });
    }
  },
);

test('the last seconds of a day are saved on that day, with the minimum tolerance', async () => {
  const { dayChart } = await computeBirthDay(buildProfile());
  const { to } = dayChart.chartWindow;

  expect(createApproximateTime(dayChart, { from: new Date(to - 20_000), to })).toMatchObject({
    changes: { birthTime: '23:59', timeToleranceMin: 5 },
    isWidened: true,
  });
});

test('a span of seven hours is too long for an approximate time', async () => {
  const { dayChart } = await computeBirthDay(buildProfile());
  const { to } = dayChart.chartWindow;

  expect(createApproximateTime(dayChart, { from: new Date(to - 7 * 3_600_000), to })).toBeNull();
});
