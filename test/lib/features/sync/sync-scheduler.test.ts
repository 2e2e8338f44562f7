import { SyncScheduler } from '@/lib/features/sync/sync-scheduler';
import { BackendError } from '@/lib/platform/services/backend';

let runSync, hasPendingChanges, scheduler;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(0);
  runSync = jest.fn(async () => {});
  hasPendingChanges = jest.fn(async () => true);
  scheduler = new SyncScheduler({ runSync, hasPendingChanges });
});

afterEach(() => jest.restoreAllMocks());

/** Makes every run fail, and returns the list that receives each run's start time in seconds. */
function failEveryRun(error = new BackendError('unreachable')) {
  const startSeconds = [];
  runSync.mockImplementation(async () => {
    startSeconds.push(Date.now() / 1000);
    throw error;
  });
  return startSeconds;
}

test('several changes within a second cause one run', async () => {
  scheduler.notifyChange();
  scheduler.notifyChange();
  await jest.runAllTimersAsync();
  expect(runSync).toHaveBeenCalledTimes(1);
});

test('a change that leaves nothing to push causes no run', async () => {
  hasPendingChanges.mockResolvedValue(false);
  scheduler.notifyChange();
  await jest.runAllTimersAsync();
  expect(runSync).not.toHaveBeenCalled();
});

test('requests made during a run are merged into one further run', async () => {
  runSync.mockImplementationOnce(async () => {
    scheduler.syncNow();
    scheduler.syncNow();
  });
  await scheduler.syncNow();
  await jest.runAllTimersAsync();
  expect(runSync).toHaveBeenCalledTimes(2);
});

test('the retry delay doubles from 4 seconds up to 5 minutes', async () => {
  const startSeconds = failEveryRun();
  scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(1_200_000);
  expect(startSeconds).toEqual([0, 4, 12, 28, 60, 124, 252, 508, 808, 1108]);
});

test("a retry waits for the server's Retry-After, also after a change", async () => {
  const reply = { code: 'rate_limited', message: 'Rate limited', retryAfterSeconds: 90 };
  const startSeconds = failEveryRun(new BackendError('refused', reply));
  await expect(scheduler.syncNow()).rejects.toThrow('Rate limited');
  scheduler.notifyChange();
  await jest.advanceTimersByTimeAsync(100_000);
  expect(startSeconds).toEqual([0, 90]);
});

test('a change during a run that times out does not shorten the retry delay', async () => {
  const startSeconds = [];
  runSync.mockImplementation(async () => {
    startSeconds.push(Date.now() / 1000);
    scheduler.notifyChange();
    await new Promise((resolve) => setTimeout(resolve, 30_000));
    throw new BackendError('unreachable');
  });
  scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(40_000);
  expect(startSeconds).toEqual([0, 34]);
});

test('stop cancels a scheduled retry', async () => {
  failEveryRun();
  await expect(scheduler.syncNow()).rejects.toThrow();
  scheduler.stop();
  expect(jest.getTimerCount()).toBe(0);
});
