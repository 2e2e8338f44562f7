import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  PersistQueryClientProvider,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { createQueryClient } from '@/lib/platform/query/create-query-client';
import { useQuerySubscriptions } from '@/lib/platform/query/use-query-subscriptions';

const PERSIST_OPTIONS: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'taravali.query-cache' }),
  dehydrateOptions: {
    shouldDehydrateQuery: (query) =>
      query.meta?.isPersisted === true && query.state.status === 'success',
    shouldDehydrateMutation: () => false,
  },
};

export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const [client] = useState(createQueryClient);
  useQuerySubscriptions(client);
  return (
    <PersistQueryClientProvider client={client} persistOptions={PERSIST_OPTIONS}>
      {children}
    </PersistQueryClientProvider>
  );
}
