import {
  BODIES,
  DEFAULT_CALCULATION_OPTIONS,
  findSignStay,
  resolvePointSign,
} from '@/lib/domain/astrology';
import { splitDate } from '@/lib/domain/input/date-input';
import { parseSelectableDate } from '@/lib/domain/input/selectable-date';
import { searchSignStay } from '@/lib/features/transits/incremental-search';
import { resolveTransitHouse } from '@/lib/features/transits/transit-houses';
import { describeSkyEvent } from '@/lib/features/transits/upcoming-events';
import { createLocale } from '@/lib/platform/i18n/locale';
import reference from '@/test/fixtures/reference/events.json';
import { assertForSampledBirths } from '@/test/support/sampled-births';
import { getCrossingToleranceSeconds, getSecondsError } from '@/test/support/tolerances';

describe('searchSignStay', () => {
  const instant = new Date('2027-03-01T00:00Z');

  test.each(['sun', 'moon', 'mercury', 'venus'])('matches Swiss Ephemeris for %s', async (body) => {
    const ingresses = reference.ingresses.filter((ingress) => ingress.body === body);
    const exitIndex = ingresses.findIndex(({ utc }) => new Date(utc) > instant);
    const expected = { from: ingresses[exitIndex - 1], to: ingresses[exitIndex] };

    const stay = await searchSignStay(body, instant, DEFAULT_CALCULATION_OPTIONS);
    for (const [bound, { utc, speed }] of Object.entries(expected)) {
      expect(getSecondsError(stay[bound], utc)).toBeLessThan(
        getCrossingToleranceSeconds(body, speed),
      );
    }
  });

  test('the sliced search for the true node agrees with a single search', async () => {
    const options = { ayanamsa: 'lahiri', node: 'true' };
    const { entry, exit } = findSignStay('rahu', instant, options);
    const { from, to } = await searchSignStay('rahu', instant, options);
    expect(Math.abs(from - entry.instant)).toBeLessThan(60_000);
    expect(Math.abs(to - exit.instant)).toBeLessThan(60_000);
  });

  test.each(['1800-01-01', '2100-12-31'])('finds a stay around %s for every body', async (date) => {
    const limit = new Date(date);
    for (const body of BODIES) {
      const { from, to } = await searchSignStay(body, limit, DEFAULT_CALCULATION_OPTIONS);
      expect(from <= limit && limit < to).toBe(true);
    }
  });

  test('rejects once its signal is aborted', async () => {
    const controller = new AbortController();
    const search = searchSignStay('sun', instant, DEFAULT_CALCULATION_OPTIONS, controller.signal);
    controller.abort();
    await expect(search).rejects.toThrow('aborted');
  });
});

test.each([
  ['Sun enters Aries', { kind: 'ingress', body: 'sun', from: 11, to: 0 }],
  ['Saturn re-enters Pisces', { kind: 'ingress', body: 'saturn', from: 0, to: 11 }],
  ['Rahu enters Capricorn', { kind: 'ingress', body: 'rahu', from: 10, to: 9 }],
  ['Mars turns direct in Cancer', { kind: 'station', body: 'mars', turns: 'direct', sign: 3 }],
])('an event is described as "%s"', (expected, event) => {
  expect(describeSkyEvent(event, createLocale('en', 'english'))).toBe(expected);
});

test.each(['1800-01-01', '2100-12-31'])('%s can be selected', (date) => {
  expect(parseSelectableDate(splitDate(date))).toEqual({ value: date });
});

test.each(['1799-12-31', '2101-01-01'])('%s is refused with the valid range', (date) => {
  expect(parseSelectableDate(splitDate(date))).toEqual({
    error: { code: 'date.outOfRange', values: { min: 1800, max: 2100 } },
  });
});

test.each(['ascendant', 'moon'])(
  'a house from the %s without a "?" is constant across the window',
  (origin) =>
    assertForSampledBirths((approximateChart, exactCharts) => {
      const house = resolveTransitHouse(0, resolvePointSign(approximateChart.chartWindow, origin));
      const shownHouses = house.certain
        ? [house.value]
        : house.candidates.map(({ value }) => value);
      for (const { chartWindow } of exactCharts) {
        expect(shownHouses).toContain(
          resolveTransitHouse(0, resolvePointSign(chartWindow, origin)).value,
        );
      }
    }, 40),
);
