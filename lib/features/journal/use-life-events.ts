import type { UseQueryResult } from '@tanstack/react-query';

import type { LifeEvent } from '@/lib/contract/records';
import { useLocalQuery } from '@/lib/platform/query/use-local-query';
import { lifeEvents } from '@/lib/platform/storage/schema';

import { selectLifeEvents } from './journal-repository';

/** A profile's life events, earliest first. */
export function useLifeEvents(profileId: string): UseQueryResult<LifeEvent[]> {
  return useLocalQuery({
    key: ['life-events', profileId],
    tables: [lifeEvents],
    read: (database, userId) => selectLifeEvents(database, profileId, userId),
  });
}
