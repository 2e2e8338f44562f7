import { batchIncrements } from '@/server/http/batch-increments';

let addPoints;
let incrementCounter;

beforeEach(() => {
  const pointsByKey = {};
  addPoints = jest.fn(async (key, points) => {
    pointsByKey[key] = (pointsByKey[key] ?? 0) + points;
    return { consumedPoints: pointsByKey[key], msBeforeNext: 1000 };
  });
  incrementCounter = batchIncrements(addPoints);
});

test('concurrent increments each get their own count', async () => {
  const states = await Promise.all(['a', 'a', 'b', 'a'].map(incrementCounter));

  expect(states.map(({ consumedPoints }) => consumedPoints)).toEqual([1, 2, 1, 3]);
});

test('1,000 concurrent increments of one key take two updates', async () => {
  await Promise.all(Array(1000).fill('a').map(incrementCounter));

  expect(addPoints.mock.calls).toEqual([
    ['a', 1],
    ['a', 999],
  ]);
});

test('a failed update rejects only its own batch', async () => {
  addPoints.mockRejectedValueOnce(new Error('Connection terminated'));

  const outcomes = await Promise.allSettled(['a', 'a'].map(incrementCounter));

  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
