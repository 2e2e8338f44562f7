import { resolveSaturnPortion, SATURN_POINTS } from '@/lib/domain/astrology/houses';
import examples from '@/test/fixtures/reference/worked-examples.json';
import { castWindow } from '@/test/support/window-sampling';

const INDIA_OFFSET_SECONDS = 19_800;

test.each(SATURN_POINTS)('%s agrees with Jagannatha Hora', (point) => {
  const [{ birth, expected, toleranceDegrees }] = examples.gulika;

  const { position } = resolveSaturnPortion(castWindow(birth), INDIA_OFFSET_SECONDS).value[point];

  expect(Math.abs(position.longitude - expected[point])).toBeLessThan(toleranceDegrees);
});

test('a window across Friday’s sunrise has the eighths of Thursday night and of Friday', () => {
  const chartWindow = castWindow({ utc: '1990-06-15T00:00Z', lat: 28.61, lon: 77.21 }, 60);

  const { candidates } = resolveSaturnPortion(chartWindow, INDIA_OFFSET_SECONDS);

  expect(candidates.map(({ value }) => value.eighth)).toEqual([6, 2]);
});

test('a day without a sunset has no Gulika', () => {
  const chartWindow = castWindow({ utc: '1985-06-21T12:00Z', lat: 69.65, lon: 18.96 });

  expect(resolveSaturnPortion(chartWindow, 7200)).toBeNull();
});
