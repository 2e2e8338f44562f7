import { parseTexts } from './schema';

const ARCSECOND = 1 / 3600;

test.each([
  'Leo 12°34′56″',
  'leo 12º34\'56"',
  '12 Le 34\' 56"',
  'Simha 12-34-56',
  'SINGH 12:34:56',
  'Leo 12.34.56',
  'सिंह १२°३४′५६″',
  '♌ 12 34 56',
  '132:34:56',
  'Leo 132°34′56″',
  '4s 12°34′56″',
  '04-12-34-56',
  'Leo 12d 34m 56s',
  'Leo 12 deg 34 min 56 sec',
  'Rahu (R) Leo 12-34-56 Magha 4',
])('%s is 132°34′56″, truncated or rounded', (moon) => {
  const longitude = 132 + 34 / 60 + 56 * ARCSECOND;

  expect(parseTexts({ moon }).output.moon).toEqual([
    {
      min: expect.closeTo(longitude - ARCSECOND / 2, 8),
      max: expect.closeTo(longitude + ARCSECOND, 8),
    },
  ]);
});

test.each([
  'Magha 2 Leo 4°34',
  'Magha-2, 4 Le 34′',
  'Magha pada 2 Leo 4°34',
  'Magha (2) 124°34',
  'मघा चरण २ सिंह ४°३४',
  'Magha 4 Le 34′',
  'Magha 4°34 Leo',
  'Moon 4 Le 34',
  'Leo (5) 4°34′',
  'Leo 4°34′ (2)',
  'Leo 4°34′ 2nd pada',
])('%s is Leo 4°34′', (moon) => {
  expect(parseTexts({ moon }).output.moon).toMatchObject([
    { max: expect.closeTo(124 + 35 / 60, 8) },
  ]);
});

test.each([
  ['Vrish', 1],
  ['Vrischika', 7],
  ['Can', 3],
  ['Cap', 9],
  ['Meen', 11],
  ['Kanni', 5],
  ['Vir', 5],
  ['Leo, 1st house', 4],
])('%s alone is the whole of sign %d', (ascendant, sign) => {
  expect(parseTexts({ ascendant }).output.ascendant).toEqual([
    { min: 30 * sign, max: 30 * sign + 30 },
  ]);
});

test('Leo 12.30 is read both as a decimal and as degrees and minutes', () => {
  const maxima = parseTexts({ moon: 'Leo 12.30' }).output.moon.map(({ max }) => max);

  expect(maxima).toEqual([expect.closeTo(132.31, 6), expect.closeTo(132 + 31 / 60, 6)]);
});

test.each([
  'Venus 12y 3m 4d',
  'VEN 12 Y 3 M 4 D',
  'Shukra 12-03-04',
  'Balance of Venus dasa: 12 years, 3 months, 4 days',
  'शुक्र १२ वर्ष ३ मास ४ दिन',
  'जन्म के समय शुक्र 12 वर्ष 3 माह 4 दिन',
  '12y 3mo 4d Venus',
])('%s is a balance of Venus', (dasha) => {
  expect(parseTexts({ dasha }).output.dasha).toMatchObject({
    lord: 'venus',
    years: { max: expect.closeTo(12.25 + 5 / 360, 8) },
  });
});

test.each([
  ['MON 3 Y 2 M 1 D', 'moon'],
  ['Mo 3 years 2 months 1 day', 'moon'],
  ['के 3 साल 2 मास 1 दिन', 'ketu'],
  ['19 Mar 1996 Venus', 'venus'],
])('the lord of %s is %s', (dasha, lord) => {
  expect(parseTexts({ dasha }).output.dasha.lord).toBe(lord);
});

test.each(['Ketu 6m 2d', 'Ketu 6 mon 2 dys', 'केतु 6 महीने 2 दिन'])('%s omits the years', (dasha) => {
  expect(parseTexts({ dasha }).output.dasha.years.max).toBeCloseTo(0.5 + 3 / 360, 8);
});

test.each([
  ['Mar 19 Sep 2002', ['2002-09-19']],
  ['Mars until March 19, 2002', ['2002-03-19']],
  ['Mars Sep 19,2002', ['2002-09-19']],
  ['Mars 2002-09-03', ['2002-09-03']],
  ['Mars 19/09/2002', ['2002-09-19']],
  ['Mars 03.09.2002', ['2002-03-09', '2002-09-03']],
])('%s ends on %j', (dasha, endDates) => {
  expect(parseTexts({ dasha }).output.dasha).toEqual({ lord: 'mars', endDates });
});

test.each([
  [{}, 'at least one'],
  [{ moon: '12°34′' }, 'Add the sign'],
  [{ moon: 'Vri 12°34′' }, 'Add the sign'],
  [{ moon: 'Leo 42°' }, 'below 30'],
  [{ moon: '361' }, 'below 360'],
  [{ moon: 'Leo 12°64′' }, 'below 60'],
  [{ moon: 'unknown' }, 'Write a sign'],
  [{ dasha: '12y 3m' }, 'planet'],
  [{ dasha: 'Venus 12y 14m' }, 'months and days'],
  [{ dasha: 'Venus 12/9/02' }, 'four-digit year'],
  [{ dasha: 'Venus 19-Sep-02' }, 'four-digit year'],
  [{ dasha: 'Venus 31 Feb 2002' }, 'day, month and year'],
])('%j gets one error that mentions "%s"', (texts, expectedText) => {
  expect(parseTexts(texts).issues).toMatchObject([
    { message: expect.stringContaining(expectedText) },
  ]);
});
