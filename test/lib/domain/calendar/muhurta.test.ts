import {
  assessDays,
  createPersonalRules,
  createPlaceCalendar,
  findMuhurtaDays,
  getDayPart,
} from '@/lib/domain/calendar';
import festivals from '@/test/fixtures/reference/festivals.json';
import timings from '@/test/fixtures/reference/timings.json';

const place = festivals.places['New Delhi'];
const YEAR = { from: '2026-01-01', to: '2026-12-31', place };

test.each(timings.muhurtas)(
  '$purpose days equal the published list, apart from its known differences',
  ({ dates, missed, extra, ...request }) => {
    const isUndisputed = (date) => !missed.includes(date) && !extra.includes(date);

    const actualDates = findMuhurtaDays(request).map(({ date }) => date);

    expect(actualDates.filter(isUndisputed)).toEqual(dates.filter(isUndisputed));
  },
);

test.each([
  [{ purpose: 'naming' }, [1, 3, 4, 5]],
  [{ purpose: 'work' }, [1, 3, 4, 5]],
  [{ purpose: 'vehicle' }, [0, 1, 3, 4, 5]],
  [{ purpose: 'travel' }, [0, 1, 2, 3, 4, 5, 6]],
  [{ purpose: 'travel', direction: 'east' }, [0, 2, 3, 4, 5]],
])('%j gives the weekdays %j', (request, expectedWeekdays) => {
  const weekdays = findMuhurtaDays({ ...YEAR, ...request }).map(({ weekday }) => weekday);

  expect(new Set(weekdays)).toEqual(new Set(expectedWeekdays));
});

test('Pitru Paksha 2026 has no vehicle day', () => {
  expect(
    findMuhurtaDays({ purpose: 'vehicle', from: '2026-09-27', to: '2026-10-10', place }),
  ).toEqual([]);
});

test('no vehicle window outlasts pradosha', () => {
  const calendar = createPlaceCalendar(place);

  const overruns = findMuhurtaDays({ ...YEAR, purpose: 'vehicle' }).map(
    (day) => day.windows.at(-1).to - getDayPart('pradosha', day, calendar).to,
  );

  expect(Math.max(...overruns)).toBe(0);
});

test.each([
  ['Delhi', place],
  ['Tromsø in the polar night', { latitude: 69.65, longitude: 18.96, zone: 'Europe/Oslo' }],
])('without rules the whole day is one window in %s', (_name, dayPlace) => {
  const [day] = assessDays(
    { from: '2026-12-21', to: '2026-12-21' },
    [],
    createPlaceCalendar(dayPlace),
  );

  expect(day.windows).toEqual([{ from: day.from, to: day.to }]);
});

test('a date that Samoa skipped is not assessed', () => {
  const apia = createPlaceCalendar({ latitude: -13.83, longitude: -171.77, zone: 'Pacific/Apia' });

  const days = assessDays({ from: '2011-12-29', to: '2011-12-31' }, [], apia);

  expect(days.map(({ date }) => date)).toEqual(['2011-12-29', '2011-12-31']);
});

test('a Moon in Ashwini avoids taras 3, 5 and 7, and houses 4, 8 and 12', () => {
  const [tarabala, chandrabala] = createPersonalRules('Asha', { nakshatra: [0], moonSign: [0] });

  expect(tarabala.values).toEqual([2, 4, 6, 11, 13, 15, 20, 22, 24]);
  expect(chandrabala.values).toEqual([3, 7, 11]);
});

test('a sign that is unfavourable for only one possible birth sign is uncertain, not avoided', () => {
  const [, chandrabala] = createPersonalRules('Asha', { nakshatra: [2], moonSign: [0, 1] });

  expect(chandrabala).toMatchObject({
    values: [],
    person: { uncertainValues: [0, 3, 4, 7, 8, 11] },
  });
});

test.each([{ purpose: 'lottery' }, { from: '2027-01-01' }, { to: '2026-02-30' }])(
  '%j throws a RangeError',
  (overrides) => {
    expect(() => findMuhurtaDays({ ...YEAR, purpose: 'work', ...overrides })).toThrow(RangeError);
  },
);
