import type { UseQueryResult } from '@tanstack/react-query';

import { useLazyModule } from '@/lib/query/use-lazy-module';

export type Zones = typeof import('@/lib/zones');

/** Loads the zone data on first use. */
export function useZones(): UseQueryResult<Zones> {
  return useLazyModule('zones', () => import('@/lib/zones'));
}
