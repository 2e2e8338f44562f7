import type { ReplyStreamOptions } from '@/lib/contract/chat';

export const STAND_IN_CONNECTION = { provider: 'Development stand-in', model: 'fixed-text' };

const STAND_IN_TEXT =
  'This is the **Development stand-in**. It is no AI, and this text is always the same.\n\n' +
  'To connect an AI, set `AI_BASE_URL`, `AI_MODEL` and `AI_PROVIDER_NAME`, then start ' +
  '`npm run dev` again. The steps are in `docs/deploying.md`.';

const CHUNKS = STAND_IN_TEXT.split(/(?= )/);
const CHUNK_INTERVAL_MS = 40;
const CHUNK_COUNT_BEFORE_FAULT = 5;

/** Resolves after `delayMs`, or never when it is null. Rejects when `signal` aborts. */
function waitUnlessAborted(delayMs: number | null, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(new Error('The stand-in stream was aborted'));
    if (signal.aborted) return rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);
    if (delayMs === null) return;
    setTimeout(() => {
      signal.removeEventListener('abort', rejectAsAborted);
      resolve();
    }, delayMs);
  });
}

/**
 * Emits the fixed chunks. If `messageText` ends in `/error` it fails in mid-reply; with `/hang` it
 * stalls until it is aborted. It uses no Node API, so it also runs inside the app.
 */
export async function streamStandInReply(
  messageText: string,
  { signal, onText }: ReplyStreamOptions,
): Promise<'complete' | 'failed'> {
  const hasFault = messageText.endsWith('/error') || messageText.endsWith('/hang');
  for (const chunk of hasFault ? CHUNKS.slice(0, CHUNK_COUNT_BEFORE_FAULT) : CHUNKS) {
    await waitUnlessAborted(CHUNK_INTERVAL_MS, signal);
    onText(chunk);
  }
  if (messageText.endsWith('/hang')) await waitUnlessAborted(null, signal);
  return hasFault ? 'failed' : 'complete';
}
