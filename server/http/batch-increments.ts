export interface CounterState {
  consumedPoints: number;
  msBeforeNext: number;
}

interface PendingIncrement {
  resolve(state: CounterState): void;
  reject(error: unknown): void;
}

/**
 * Returns a function that increments a counter and resolves with its state after that increment.
 * Increments that arrive during a key's `addPoints` call share the next call. Sent one by one, they
 * would wait for the same row lock and occupy every connection of the pool.
 */
export function batchIncrements(
  addPoints: (key: string, points: number) => Promise<CounterState>,
): (key: string) => Promise<CounterState> {
  const queuesByKey = new Map<string, PendingIncrement[]>();

  async function sendBatch(key: string, batch: PendingIncrement[]): Promise<void> {
    try {
      const { consumedPoints, msBeforeNext } = await addPoints(key, batch.length);
      const previousPoints = consumedPoints - batch.length;
      for (const [index, { resolve }] of batch.entries()) {
        resolve({ consumedPoints: previousPoints + index + 1, msBeforeNext });
      }
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
  }

  async function drainQueue(key: string, queue: PendingIncrement[]): Promise<void> {
    queuesByKey.set(key, queue);
    while (queue.length > 0) await sendBatch(key, queue.splice(0));
    queuesByKey.delete(key);
  }

  return (key) =>
    new Promise((resolve, reject) => {
      const queue = queuesByKey.get(key);
      if (queue) queue.push({ resolve, reject });
      else void drainQueue(key, [{ resolve, reject }]);
    });
}
