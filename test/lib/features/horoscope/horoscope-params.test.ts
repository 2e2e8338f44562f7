import * as v from 'valibot';

import { buildReadingPath, horoscopeParamsSchema } from '@/lib/features/horoscope/horoscope-params';

test.each([
  ['day', '2027-01-08', '2027-01-08'],
  ['week', '2027-01-10', '2027-01-04'],
  ['month', '2027-01-31', '2027-01-01'],
  ['week', '1800-01-02', '1800-01-01'],
])('the path of the %s of %s carries the date %s', (period, date, expectedDate) => {
  expect(buildReadingPath({ sign: 3, period, date })).toBe(
    `/horoscope?sign=3&period=${period}&date=${expectedDate}`,
  );
});

test('the sign is parsed to a number', () => {
  expect(v.parse(horoscopeParamsSchema, { sign: '0' })).toEqual({ sign: 0 });
});

test.each([
  { sign: '' },
  { sign: 'leo' },
  { sign: '12' },
  { period: 'year' },
  { date: '2101-01-01' },
])('the params %j are rejected', (params) => {
  expect(v.is(horoscopeParamsSchema, params)).toBe(false);
});
