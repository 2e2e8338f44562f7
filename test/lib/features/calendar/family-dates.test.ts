import * as v from 'valibot';

import * as zones from '@/lib/domain/zones';
import {
  createAnniversaryFormSchema,
  createAnniversaryValues,
} from '@/lib/features/calendar/family/anniversary-form';
import { listOriginCandidates, resolveBirthday } from '@/lib/features/calendar/family/family-date';
import { DELHI_PLACE } from '@/test/support/calendar-context';
import { locale } from '@/test/support/locale';
import { buildAnniversary, buildProfile } from '@/test/support/records';

// The new Moon was at 12:47 UT, which is 18:17 in Delhi.
const CIVIL_ORIGIN = { kind: 'civil', date: '2024-11-01', time: null, place: DELHI_PLACE };
const LONDON = { placeLabel: '', latitude: 51.5, longitude: -0.13, timeZoneId: 'Europe/London' };

test.each([
  [{ time: '18:00' }, [30]],
  [{ time: '18:30' }, [1]],
  [{ time: '18:00', place: LONDON }, [1]],
  [{ time: '18:00', place: { ...DELHI_PLACE, timeZoneId: 'Asia/Unknown' } }, [30]],
])('an event with %j has the tithis %j', (overrides, expectedTithis) => {
  const candidates = listOriginCandidates({ ...CIVIL_ORIGIN, ...overrides }, zones);

  expect(candidates.map(({ tithi }) => tithi)).toEqual(expectedTithis);
});

test('an unknown time gives both tithis and the minute of the change', () => {
  expect(listOriginCandidates(CIVIL_ORIGIN, zones)).toMatchObject([
    { tithi: 30, lastMinute: '2024-11-01T18:17' },
    { tithi: 1, firstMinute: '2024-11-01T18:18' },
  ]);
});

test.each([
  [{ timeCertainty: 'exact' }, [30]],
  [{ timeCertainty: 'approximate', timeToleranceMin: 15 }, [30]],
  [{ timeCertainty: 'approximate', timeToleranceMin: 30 }, [30, 1]],
  [{ timeCertainty: 'unknown', birthTime: null }, [30, 1]],
])('a birth at 18:00 with %j has the tithis %j', async (overrides, expectedTithis) => {
  const profile = buildProfile({ birthDate: '2024-11-01', birthTime: '18:00', ...overrides });

  const { candidates } = await resolveBirthday(profile);

  expect(candidates.map(({ tithi }) => tithi)).toEqual(expectedTithis);
});

describe('the form', () => {
  const schema = createAnniversaryFormSchema(zones, locale);

  test.each([CIVIL_ORIGIN, { ...CIVIL_ORIGIN, time: '06:05' }, buildAnniversary().origin])(
    'saves %j unchanged',
    (origin) => {
      const values = createAnniversaryValues(buildAnniversary({ origin }), 'amanta');

      expect(v.parse(schema, values)).toEqual({ name: 'Dadaji', occasion: 'shraddha', origin });
    },
  );

  test.each([
    ['civil', ['name', 'origin.date', 'origin.place.latitude', 'origin.place.longitude']],
    ['lunar', ['name', 'origin.month', 'origin.paksha', 'origin.tithiInPaksha']],
  ])('reports only the empty fields of a %s date', (kind, expectedPaths) => {
    const values = createAnniversaryValues(null, 'amanta');

    const { issues } = v.safeParse(schema, { ...values, origin: { ...values.origin, kind } });

    expect(issues.map(v.getDotPath)).toEqual(expectedPaths);
  });
});
