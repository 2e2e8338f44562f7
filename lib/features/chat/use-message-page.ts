import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';
import { useState } from 'react';

import { useServices } from '@/lib/platform/services/services-context';
import { messages } from '@/lib/platform/storage/schema';

import {
  findInitialRange,
  MESSAGE_PAGE_SIZE,
  selectMessagePage,
  type MessagePage,
  type MessageRange,
} from './message-repository';

/** Read once each time a conversation opens, so that new messages extend the list. */
export function useInitialRange(
  conversationId: string,
  focusedMessageId: string | null,
): UseQueryResult<MessageRange> {
  const { store } = useServices();
  return useQuery({
    queryKey: ['local', 'initial-message-range', conversationId, focusedMessageId],
    queryFn: () =>
      store.read((database) => findInitialRange(database, conversationId, focusedMessageId)),
    staleTime: Infinity,
    gcTime: 0,
  });
}

interface PagedMessages {
  page: UseQueryResult<MessagePage>;
  /** Loads one more page of earlier (`start`) or later (`end`) messages. */
  extendRange: (edge: keyof MessageRange) => void;
}

export function useMessagePage(conversationId: string, initialRange: MessageRange): PagedMessages {
  const { store } = useServices();
  const [range, setRange] = useState(initialRange);
  const page = useQuery({
    queryKey: ['local', 'message-page', conversationId, range],
    queryFn: () => store.read((database) => selectMessagePage(database, conversationId, range)),
    meta: { tableNames: [getTableName(messages)] },
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });

  function extendRange(edge: keyof MessageRange): void {
    const { start, end } = range;
    if (edge === 'start') setRange({ start: Math.max(0, start - MESSAGE_PAGE_SIZE), end });
    else if (end !== null) setRange({ start, end: end + MESSAGE_PAGE_SIZE });
  }

  return { page, extendRange };
}
