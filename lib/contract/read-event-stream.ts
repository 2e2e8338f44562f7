import { createParser, type EventSourceMessage } from 'eventsource-parser';

const MAX_EVENT_LENGTH = 1_000_000;

/**
 * Passes each server-sent event to `handleEvent` until it returns a result or throws, then closes
 * the stream. Resolves with null if the stream ends first.
 */
export async function readEventStream<Result>(
  body: ReadableStream<Uint8Array>,
  handleEvent: (event: EventSourceMessage) => Result | null,
): Promise<Result | null> {
  const events: EventSourceMessage[] = [];
  const parser = createParser({
    maxBufferSize: MAX_EVENT_LENGTH,
    onEvent: (event) => events.push(event),
    onError: (error) => {
      if (error.type === 'max-buffer-size-exceeded') throw error;
    },
  });
  const decoder = new TextDecoder();
  const reader = body.getReader();
  try {
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      parser.feed(decoder.decode(chunk.value, { stream: true }));
      for (const event of events.splice(0)) {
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
