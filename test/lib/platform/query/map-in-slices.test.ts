import { mapInSlices } from '@/lib/platform/query/map-in-slices';

let clockMs;

beforeEach(() => {
  clockMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => clockMs);
});

afterEach(() => jest.restoreAllMocks());

/** The order in which three items and a timer that the first one sets are run. */
async function recordOrder(itemDurationMs) {
  const order = [];
  await mapInSlices(['a', 'b', 'c'], (item) => {
    if (item === 'a') setTimeout(() => order.push('timer'), 0);
    clockMs += itemDurationMs;
    order.push(item);
  });
  return order;
}

test('the results have the order of the items', async () => {
  expect(await mapInSlices([3, 1, 2], async (item) => item * 10)).toEqual([30, 10, 20]);
});

test('quick items share one task', async () => {
  expect(await recordOrder(1)).toEqual(['a', 'b', 'c']);
});

test('another task runs once a slice is used up', async () => {
  expect(await recordOrder(20)).toEqual(['a', 'b', 'timer', 'c']);
});

test('an abort skips the remaining slices', async () => {
  const controller = new AbortController();
  const compute = jest.fn(() => {
    clockMs += 100;
    controller.abort();
  });

  await expect(mapInSlices([1, 2], compute, controller.signal)).rejects.toThrow('aborted');
  expect(compute).toHaveBeenCalledTimes(1);
});
