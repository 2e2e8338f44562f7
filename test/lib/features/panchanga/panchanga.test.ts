import * as v from 'valibot';

import { resolveBirthPanchanga } from '@/lib/domain/astrology/birth-panchanga';
import { findSpanIndex } from '@/lib/domain/time/time-span';
import * as zones from '@/lib/domain/zones';
import { computeProfileChart } from '@/lib/features/chart/compute-profile-chart';
import { getLimbName } from '@/lib/features/panchanga/limb-names';
import { computePlaceAlmanac } from '@/lib/features/panchanga/place-almanac';
import { createPlaceFormSchema } from '@/lib/features/panchanga/place-form';
import { EMPTY_PLACE_INPUT } from '@/lib/features/pickers/place-input';
import { createLocale } from '@/lib/platform/i18n/locale';
import reference from '@/test/fixtures/reference/panchanga.json';
import { locale } from '@/test/support/locale';
import { buildProfile } from '@/test/support/records';
import { assertForSampledBirths } from '@/test/support/sampled-births';
import { getSecondsError } from '@/test/support/tolerances';

function buildPlace(latitude, longitude, timeZoneId) {
  return { placeLabel: '', latitude, longitude, timeZoneId };
}

const LOS_ANGELES = buildPlace(34.05, -118.24, 'America/Los_Angeles');
const APIA = buildPlace(-13.83, -171.77, 'Pacific/Apia');

describe('computePlaceAlmanac', () => {
  test('each reference day starts within 3 s of Swiss Ephemeris', () => {
    for (const { date, lat, lon, zone, at } of reference.cases) {
      const { start } = computePlaceAlmanac(date, buildPlace(lat, lon, zone), zones, locale);
      expect(getSecondsError(start, at)).toBeLessThan(3);
    }
  });

  test('days in Los Angeles meet with no gap across the spring clock change', () => {
    const days = ['09', '10', '11', '12'].map((day) =>
      computePlaceAlmanac(`2024-03-${day}`, LOS_ANGELES, zones, locale),
    );
    expect(days.map(({ vara }) => vara)).toEqual([6, 0, 1, 2]);
    days.slice(1).forEach(({ start }, index) => {
      expect(Math.abs(start - days[index].end)).toBeLessThan(1000);
    });
  });

  test('each time is shown on the clock in force at that instant', () => {
    const { formatTime } = computePlaceAlmanac('2024-03-09', LOS_ANGELES, zones, locale);
    expect(formatTime(new Date('2024-03-09T20:00Z'))).toBe('12:00');
    expect(formatTime(new Date('2024-03-10T09:59Z'))).toBe('01:59 on 10 Mar');
    expect(formatTime(new Date('2024-03-10T10:00Z'))).toBe('03:00 on 10 Mar');
  });

  test('a clock change during the day is stated', () => {
    expect(computePlaceAlmanac('2024-03-09', LOS_ANGELES, zones, locale).clockDescription).toMatch(
      /from UTC−08:00 to UTC−07:00/,
    );
  });

  test('the vara follows the civil date across the date line', () => {
    expect(computePlaceAlmanac('2024-03-05', APIA, zones, locale).vara).toBe(2);
  });

  test('a date that the place skipped has no almanac', () => {
    expect(computePlaceAlmanac('2011-12-30', APIA, zones, locale)).toBeNull();
  });
});

describe('a place on the border of India and Nepal', () => {
  const schema = createPlaceFormSchema('2024-03-05', zones, locale);
  const place = { ...EMPTY_PLACE_INPUT, latitude: '27', longitude: '84.87' };

  test('is refused until its zone is chosen', () => {
    expect(v.safeParse(schema, { place }).issues.map(v.getDotPath)).toEqual(['place.zoneSource']);
  });

  test('keeps the chosen zone', () => {
    const answeredPlace = { ...place, zone: 'Asia/Kathmandu', zoneSource: 'border' };
    expect(v.parse(schema, { place: answeredPlace }).timeZoneId).toBe('Asia/Kathmandu');
  });
});

test.each([
  ['vara', 0, 'Ravivara (Sunday)'],
  ['tithi', 0, 'Shukla Pratipada'],
  ['tithi', 14, 'Purnima'],
  ['tithi', 25, 'Krishna Ekadashi'],
  ['tithi', 29, 'Amavasya'],
  ['yoga', 16, 'Vyatipata'],
  ['yoga', 26, 'Vaidhriti'],
  ['karana', 0, 'Kimstughna'],
  ['karana', 1, 'Bava'],
  ['karana', 8, 'Bava'],
  ['karana', 56, 'Vishti'],
  ['karana', 57, 'Shakuni'],
  ['karana', 59, 'Naga'],
])('%s %d is %s', (limb, index, expected) => {
  expect(getLimbName(limb, index, createLocale('en', 'english'))).toBe(expected);
});

describe('resolveBirthPanchanga', () => {
  function resolveProfilePanchanga({ chartWindow, profile, clock }) {
    return resolveBirthPanchanga(chartWindow, profile.birthDate, clock.offset.seconds);
  }

  async function resolveVara(overrides) {
    const profileChart = await computeProfileChart(buildProfile(overrides));
    return resolveProfilePanchanga(profileChart).limbs.find(({ limb }) => limb === 'vara').index;
  }

  test.each([
    ['03:00', 1],
    ['11:00', 2],
    ['13:00', 2],
  ])('a birth in Delhi on Tuesday 2024-03-05 at %s has vara %d', async (birthTime, value) => {
    expect(await resolveVara({ birthDate: '2024-03-05', birthTime })).toMatchObject({
      value,
      certain: true,
    });
  });

  test('with an unknown time the vara changes at the reference sunrise', async () => {
    const { date, sunrise } = reference.cases.find(
      ({ lat, lon }) => lat === 28.61 && lon === 77.21,
    );
    const { candidates } = await resolveVara({
      birthDate: date,
      birthTime: null,
      timeCertainty: 'unknown',
    });
    expect(candidates).toHaveLength(2);
    expect(getSecondsError(candidates[0].to, sunrise)).toBeLessThan(3);
  });

  test('a limb without a "?" is constant across the window, and candidates cover the rest', () =>
    assertForSampledBirths((approximateChart, exactCharts) => {
      const { limbs } = resolveProfilePanchanga(approximateChart);
      for (const exactChart of exactCharts) {
        const shownIndexes = limbs.map(({ index: { certain, value, candidates } }) =>
          certain
            ? value
            : candidates[findSpanIndex(candidates, exactChart.chartWindow.instant)].value,
        );
        const exactLimbs = resolveProfilePanchanga(exactChart).limbs;
        expect(shownIndexes).toEqual(exactLimbs.map(({ index }) => index.value));
      }
    }, 60));
});
