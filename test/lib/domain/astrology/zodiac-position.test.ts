import * as fc from 'fast-check';

import { locateInZodiac } from '@/lib/domain/astrology';

test.each([
  [0, { sign: 0, nakshatra: 0, pada: 1 }],
  [13.33325, { sign: 0, nakshatra: 0, pada: 4 }],
  [13.33334, { sign: 0, nakshatra: 1, pada: 1 }],
  [29.999999999999996, { sign: 0, nakshatra: 2, pada: 1 }],
  [30, { sign: 1, nakshatra: 2, pada: 2 }],
  [120, { sign: 4, nakshatra: 9, pada: 1 }],
  [360, { sign: 0, nakshatra: 0, pada: 1 }],
  [-0.5, { sign: 11, nakshatra: 26, pada: 4 }],
])('longitude %d is at %j', (longitude, expected) => {
  expect(locateInZodiac(longitude)).toMatchObject(expected);
});

test('any finite longitude gives a valid sign, degree, nakshatra and pada', () => {
  const isIndex = (value, count) => Number.isInteger(value) && value >= 0 && value < count;
  const longitudes = fc.oneof(
    fc.double({ noNaN: true, noDefaultInfinity: true }),
    fc.integer({ min: -1080, max: 2160 }).map((thirds) => thirds / 3),
  );
  fc.assert(
    fc.property(longitudes, (longitude) => {
      const { sign, degree, nakshatra, pada } = locateInZodiac(longitude);
      return (
        isIndex(sign, 12) &&
        isIndex(Math.floor(degree), 30) &&
        isIndex(nakshatra, 27) &&
        isIndex(pada - 1, 4)
      );
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test('a non-finite longitude is rejected', () => {
  expect(() => locateInZodiac(Infinity)).toThrow('longitude must be finite');
});
