/** Resolves in a later task. Rejects if `signal` has been aborted by then. */
export async function yieldToEventLoop(signal?: AbortSignal): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (signal?.aborted) throw new Error('The search was aborted');
}
