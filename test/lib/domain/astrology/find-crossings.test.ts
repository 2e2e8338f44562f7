import { DEFAULT_CALCULATION_OPTIONS, divideCircle, getSectorIndex } from '@/lib/domain/astrology';
import { findCrossings } from '@/lib/domain/astrology/search/find-crossings';
import { ROOT_TOLERANCE_MS } from '@/lib/domain/astrology/search/find-root';
import { createWindowTrack } from '@/lib/domain/astrology/search/point-tracks';
import { scanTrack } from '@/lib/domain/astrology/search/track';

const SIGN_EDGES = divideCircle(12);

test.each([
  { point: 'moon', latitude: 0, end: '2010-01-01' },
  { point: 'mercury', latitude: 0, end: '2050-01-01' },
  { point: 'ascendant', latitude: 28.61, end: '2000-04-01' },
  // Just outside the polar circle, six signs rise within seconds.
  { point: 'ascendant', latitude: 66.55, end: '2002-01-01' },
])('$point at latitude $latitude: each crossing is within the root tolerance', (testCase) => {
  const { point, latitude, end } = testCase;
  const track = createWindowTrack(point, { latitude, longitude: 10 }, DEFAULT_CALCULATION_OPTIONS);
  const getAngle = (timestamp) => track.getMotion(timestamp).angle;
  const getSign = (timestamp) => getSectorIndex(getAngle(timestamp), SIGN_EDGES);
  const samples = scanTrack(track, new Date('2000-01-01'), new Date(end));

  const crossings = findCrossings(getAngle, samples, SIGN_EDGES);

  const inaccurateCrossings = crossings.filter(
    ({ instant, from, to }) =>
      getSign(instant.getTime() - ROOT_TOLERANCE_MS) !== from ||
      getSign(instant.getTime() + ROOT_TOLERANCE_MS) !== to,
  );
  expect(crossings.length).toBeGreaterThan(600);
  expect(inaccurateCrossings).toEqual([]);
});
