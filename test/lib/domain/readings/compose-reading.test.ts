import { composeReading, loadHoroscopeContent } from '@/lib/domain/readings';

const ARIES = 0;
const TAURUS = 1;
const PISCES = 11;

let content;
beforeAll(async () => {
  content = await loadHoroscopeContent('en');
});

const composeInUtc = (request) => composeReading({ utcOffsetSeconds: 0, ...request }, content);

describe('periods', () => {
  test.each([
    ['week', '2026-12-28', '2027-01-03'],
    ['month', '2024-02-01', '2024-02-29'],
  ])('the %s from %s to %s has one reading', (period, firstDate, lastDate) => {
    expect(composeInUtc({ sign: TAURUS, period, date: lastDate })).toEqual(
      composeInUtc({ sign: TAURUS, period, date: firstDate }),
    );
  });

  test.each([
    ['day', '1800-01-01', '1800-01-01'],
    ['week', '1800-01-01', '1799-12-30'],
    ['month', '1800-01-01', '1800-01'],
    ['day', '2100-12-31', '2100-12-31'],
    ['week', '2100-12-31', '2100-12-27'],
    ['month', '2100-12-31', '2100-12'],
  ])('the %s of %s has a complete reading', (period, date, dateKey) => {
    expect(composeInUtc({ sign: PISCES, period, date })).toMatchObject({
      id: `pisces-${period}-${dateKey}`,
      sign: PISCES,
      period,
      dateKey,
      headline: expect.stringMatching(/^[A-Z]/),
      text: expect.stringMatching(/\.\n\n.+\.$/),
      luckyIntention: expect.stringMatching(/\.$/),
      luckyColor: expect.stringMatching(/^[A-Z]/),
      prompt: expect.stringMatching(/\?$/),
    });
  });
});

test.each([
  { sign: 12 },
  { sign: 1.5 },
  { period: 'year' },
  { date: '1799-12-31' },
  { date: '2101-01-01' },
  { date: '2027-02-29' },
  { date: '8 January 2027' },
  { utcOffsetSeconds: undefined },
  { utcOffsetSeconds: 19_800_000 },
])('a request with %j throws a RangeError', (overrides) => {
  const request = { sign: ARIES, period: 'day', date: '2027-01-08', ...overrides };

  expect(() => composeInUtc(request)).toThrow(RangeError);
});
