import {
  useQuery,
  type QueryExecuteOptions,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';

import { useServices } from '@/lib/platform/services/services-context';
import { useUserId } from '@/lib/platform/session/session-store';
import type { Database, LocalStore } from '@/lib/platform/storage/local-store';

export interface LocalQuery<Data> {
  key: readonly unknown[];
  /** The query runs again after a write to any of these tables. */
  tables: Table[];
  read: (database: Database, userId: string | null) => PromiseLike<Data>;
}

export function createLocalQueryOptions<Data>(
  store: LocalStore,
  userId: string | null,
  { key, tables, read }: LocalQuery<Data>,
): QueryExecuteOptions<Data> {
  return {
    queryKey: ['local', userId, ...key],
    queryFn: () => store.read((database) => read(database, userId)),
    meta: { tableNames: tables.map(getTableName) },
    staleTime: Infinity,
  };
}

/** A result that equals `placeholderData` causes no second render. */
export function useLocalQuery<Data>({
  placeholderData,
  ...query
}: LocalQuery<Data> &
  Pick<UseQueryOptions<NoInfer<Data>>, 'placeholderData'>): UseQueryResult<Data> {
  const options = createLocalQueryOptions(useServices().store, useUserId(), query);
  return useQuery({ ...options, placeholderData });
}
