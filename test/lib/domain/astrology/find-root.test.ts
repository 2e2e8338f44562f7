import { findRoot, ROOT_TOLERANCE_MS } from '@/lib/domain/astrology/search/find-root';

const ROOT = 1_234_567;

test.each([
  ['a line', (timestamp) => ROOT - timestamp],
  ['an exponential', (timestamp) => Math.expm1((timestamp - ROOT) / 500_000)],
  ['a steep sigmoid', (timestamp) => Math.atan((timestamp - ROOT) / 100)],
  ['a curve with a pole next to the bracket', (timestamp) => 1 - (ROOT + 1) / (timestamp + 1)],
  ['a step', (timestamp) => (timestamp < ROOT ? -1 : 1)],
])('findRoot locates the zero of %s', (_name, evaluate) => {
  const [start, end] = [0, 3_600_000].map((timestamp) => ({
    timestamp,
    value: evaluate(timestamp),
  }));
  expect(Math.abs(findRoot(evaluate, start, end) - ROOT)).toBeLessThanOrEqual(ROOT_TOLERANCE_MS);
});
