import { Body, Observer, SearchRiseSet } from 'astronomy-engine';
import { addHours } from 'date-fns/addHours';

import { DEFAULT_CALCULATION_OPTIONS } from '@/lib/domain/astrology';
import { Horizon } from '@/lib/domain/astrology/ephemeris/horizon';
import { createLuminaries } from '@/lib/domain/astrology/ephemeris/luminaries';
import { SiderealSky } from '@/lib/domain/astrology/ephemeris/sidereal-sky';
import { getArcsecondError } from '@/test/support/tolerances';

const luminaries = createLuminaries();

// Steps that share no period with the Sun or the Moon, from 1800 to 2100 and from 70°S to 70°N.
const samples = Array.from({ length: 300 }, (_, index) => ({
  instant: new Date(Date.UTC(1800, 0, 1) + index * 31_103_777_000),
  latitude: ((index * 37.3) % 140) - 70,
  longitude: ((index * 83.7) % 360) - 180,
}));

test.each(['sun', 'moon'])('the interpolated %s is within 0.2″ of the full ephemeris', (body) => {
  const errors = samples.map(({ instant }) =>
    getArcsecondError(
      luminaries[body].getLongitude(instant.getTime()),
      new SiderealSky(instant.getTime(), DEFAULT_CALCULATION_OPTIONS).getBodyMotion(body).angle,
    ),
  );

  expect(Math.max(...errors)).toBeLessThan(0.2);
});

test.each([
  ['sun', 'findRise', 1, 2],
  ['sun', 'findSet', -1, 2],
  ['moon', 'findRise', 1, 20],
  ['moon', 'findSet', -1, 20],
])('%s: %s (direction %d) is within %d s of astronomy-engine', (body, method, direction, limit) => {
  const errors = samples.map(({ instant, latitude, longitude }) => {
    const observer = new Observer(latitude, longitude, 0);
    const expected = SearchRiseSet(
      body === 'sun' ? Body.Sun : Body.Moon,
      observer,
      direction,
      instant,
      1,
    );
    const span = { from: instant, to: addHours(instant, 24) };
    const actual = new Horizon(luminaries, { latitude, longitude })[method](body, span);
    // Two nulls differ by 0, and a null differs from an instant by decades.
    return Math.abs(actual - (expected?.date ?? null)) / 1000;
  });

  expect(Math.max(...errors)).toBeLessThan(limit);
});
