import { useEffect, useState } from 'react';

import type { Message } from '@/lib/contract/records';

import { useSending } from './sending-store';

/** The text of a reply, including the chunks that have arrived since its last checkpoint. */
export function useReplyText({ id, status, text }: Message): string {
  const [streamedText, setStreamedText] = useState('');

  // Each render parses the whole reply. Unlike a selector, state lets fast chunks share one render.
  // `useDeferredValue` would restart its render on every chunk, and show none on a slow device.
  useEffect(
    () =>
      useSending.subscribe((state) => {
        if (state.lastExchange?.replyId === id) setStreamedText(state.streamedText);
      }),
    [id],
  );

  return status === 'streaming' && streamedText !== '' ? streamedText : text;
}
