import { DEFAULT_CALCULATION_OPTIONS } from '@/lib/domain/astrology';
import { SiderealSky } from '@/lib/domain/astrology/ephemeris/sidereal-sky';
import reference from '@/test/fixtures/reference/charts.json';

test('the Moon’s rate is within 0.07° a day of Swiss Ephemeris', () => {
  const errors = reference.cases.map(({ utc, bodies }) => {
    const sky = new SiderealSky(Date.parse(utc), DEFAULT_CALCULATION_OPTIONS);
    return Math.abs(sky.getBodyMotion('moon').rate - bodies.moon.speed);
  });
  expect(Math.max(...errors)).toBeLessThan(0.07);
});
