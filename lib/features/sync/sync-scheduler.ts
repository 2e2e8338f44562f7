import { BackendError } from '@/lib/platform/services/backend';

const CHANGE_DELAY_MS = 1000;
const FIRST_RETRY_DELAY_MS = 4000;
const MAX_RETRY_DELAY_MS = 300_000;

interface SyncTasks {
  runSync(signal: AbortSignal): Promise<void>;
  hasPendingChanges(): Promise<boolean>;
}

/** Exponential backoff with up to 50% jitter, and never less than the server's Retry-After. */
function getRetryDelay(failureCount: number, error: unknown): number {
  const ceiling = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  const retryAfterSeconds = error instanceof BackendError ? (error.retryAfterSeconds ?? 0) : 0;
  return Math.max(ceiling * (1 - Math.random() / 2), retryAfterSeconds * 1000);
}

/** Runs one sync at a time, merges the requests made in the meantime, and retries failures. */
export class SyncScheduler {
  private readonly tasks: SyncTasks;
  private readonly abortController = new AbortController();
  private queueTail: Promise<void> = Promise.resolve();
  private queuedRun: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(tasks: SyncTasks) {
    this.tasks = tasks;
  }

  /** Settles with the outcome of a run that starts after this call. */
  syncNow(): Promise<void> {
    if (!this.queuedRun) {
      this.queuedRun = this.queueTail.then(() => this.executeRun());
      this.queueTail = this.queuedRun.catch((error) => this.scheduleRetry(error));
    }
    return this.queuedRun;
  }

  /** Syncs shortly if there is something to push. A scheduled retry keeps its delay. */
  notifyChange(): void {
    // A run writes to the synced tables itself, so its outcome is awaited first.
    void this.queueTail.then(() => this.scheduleChangeCheck());
  }

  stop(): void {
    this.abortController.abort();
    this.cancelTimer();
  }

  private async executeRun(): Promise<void> {
    const { signal } = this.abortController;
    this.queuedRun = null;
    this.cancelTimer();
    if (signal.aborted) throw new Error('The sync scheduler is stopped');
    await this.tasks.runSync(signal);
    this.failureCount = 0;
  }

  private scheduleChangeCheck(): void {
    if (this.timer !== undefined) return;
    this.startTimer(CHANGE_DELAY_MS, async () => {
      // If the check fails, the run meets the same error and reports it.
      if (await this.tasks.hasPendingChanges().catch(() => true)) void this.syncNow();
    });
  }

  private scheduleRetry(error: unknown): void {
    this.failureCount += 1;
    this.startTimer(getRetryDelay(this.failureCount, error), () => void this.syncNow());
  }

  private startTimer(delayMs: number, callback: () => void): void {
    this.cancelTimer();
    if (this.abortController.signal.aborted) return;
    this.timer = setTimeout(() => {
      this.timer = undefined;
      callback();
    }, delayMs);
  }

  private cancelTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}
