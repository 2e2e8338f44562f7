import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/lib/platform/query/use-local-query';
import { answers } from '@/lib/platform/storage/schema';

import type { AnswerEntry } from './journal-entry';
import { findLatestAnswer } from './journal-repository';

/** The data is null when the question at `refId` has no answer. */
export function useLatestAnswer(refId: string): UseQueryResult<AnswerEntry | null> {
  return useLocalQuery({
    key: ['latest-answer', refId],
    tables: [answers],
    read: (database, userId) => findLatestAnswer(database, refId, userId),
    placeholderData: null,
  });
}
