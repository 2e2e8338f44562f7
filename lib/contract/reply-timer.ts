export interface ReplyTimeLimits {
  /** The longest wait for visible text. */
  timeoutMs: number;
  /** The longest duration of the whole reply. */
  deadlineMs: number;
}

interface ReplyTimer {
  /** Restarts the timeout, unless `chunk` is only whitespace. */
  recordChunk: (chunk: string) => void;
  getExceededLimit: () => keyof ReplyTimeLimits | null;
  clearTimers: () => void;
}

/** Aborts `controller` when a reply exceeds either limit. The app and the relay each run one. */
export function startReplyTimer(limits: ReplyTimeLimits, controller: AbortController): ReplyTimer {
  let exceededLimit: keyof ReplyTimeLimits | null = null;

  function scheduleAbort(limit: keyof ReplyTimeLimits): ReturnType<typeof setTimeout> {
    return setTimeout(() => {
      exceededLimit = limit;
      controller.abort();
    }, limits[limit]);
  }

  let timeout = scheduleAbort('timeoutMs');
  const deadline = scheduleAbort('deadlineMs');
  return {
    recordChunk(chunk) {
      if (chunk.trim() === '') return;
      clearTimeout(timeout);
      timeout = scheduleAbort('timeoutMs');
    },
    getExceededLimit: () => exceededLimit,
    clearTimers() {
      clearTimeout(timeout);
      clearTimeout(deadline);
    },
  };
}
