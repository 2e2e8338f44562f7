import type { PropsWithChildren, ReactElement } from 'react';

import type { Services } from '@/lib/platform/services/services';
import { ServicesContext } from '@/lib/platform/services/services-context';

import { QueryProvider } from './QueryProvider';
import { StartupGate } from './StartupGate';

/** Provides `services` and the query cache, and mounts `children` once start-up has finished. */
export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  return (
    <ServicesContext value={services}>
      <QueryProvider>
        <StartupGate>{children}</StartupGate>
      </QueryProvider>
    </ServicesContext>
  );
}
