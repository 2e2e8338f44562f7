import type { EventSourceMessage } from 'eventsource-parser';

import { createEventDecoder } from '@/lib/contract/event-decoder';

/**
 * Passes each server-sent event to `handleEvent` until it returns a result or throws, then closes
 * the stream. Resolves with null if the stream ends first.
 */
export async function readEventStream<Result>(
  body: ReadableStream<Uint8Array>,
  handleEvent: (event: EventSourceMessage) => Result | null,
): Promise<Result | null> {
  const decodeEvents = createEventDecoder();
  const reader = body.getReader();
  try {
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      for (const event of decodeEvents(chunk.value)) {
        const result = handleEvent(event);
        if (result !== null) return result;
      }
    }
    return null;
  } finally {
    // Cancelling a failed stream rejects with the error that `read` has already thrown.
    reader.cancel().catch(() => undefined);
  }
}
