import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';

import { useUserId } from '@/lib/account/session-store';
import { useServices } from '@/lib/services/services-context';
import type { Database } from '@/lib/storage/local-store';

interface LocalQuery<Data> {
  key: readonly unknown[];
  /** The query runs again after a write to any of these tables. */
  tables: Table[];
  read: (database: Database, userId: string | null) => PromiseLike<Data>;
}

export function useLocalQuery<Data>({ key, tables, read }: LocalQuery<Data>): UseQueryResult<Data> {
  const { store } = useServices();
  const userId = useUserId();
  return useQuery({
    queryKey: ['local', userId, ...key],
    queryFn: () => store.read((database) => read(database, userId)),
    meta: { tableNames: tables.map(getTableName) },
    staleTime: Infinity,
  });
}
