import { QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Local tables that the query reads. A write to any of them invalidates it. */
      tableNames?: string[];
      /** Persists the result across launches. Never set it for personal data. */
      isPersisted?: boolean;
    };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // Offline, a request must fail at once and say so, instead of pausing until reconnection.
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
