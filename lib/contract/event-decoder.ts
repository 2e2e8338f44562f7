import { createParser, type EventSourceMessage } from 'eventsource-parser';

const MAX_EVENT_LENGTH = 1_000_000;

/** Returns a function that takes a stream's next chunk and returns the events that it completes. */
export function createEventDecoder(): (chunk: Uint8Array) => EventSourceMessage[] {
  const events: EventSourceMessage[] = [];
  const textDecoder = new TextDecoder();
  const parser = createParser({
    maxBufferSize: MAX_EVENT_LENGTH,
    onEvent: (event) => events.push(event),
    onError: (error) => {
      if (error.type === 'max-buffer-size-exceeded') throw error;
    },
  });

  return (chunk) => {
    parser.feed(textDecoder.decode(chunk, { stream: true }));
    return events.splice(0);
  };
}
