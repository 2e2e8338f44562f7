import type { UseQueryResult } from '@tanstack/react-query';

import type { Zones } from '@/lib/domain/zones';
import { useLazyModule } from '@/lib/platform/query/use-lazy-module';

export type { Zones };

function importZones(): Promise<Zones> {
  return import('@/lib/domain/zones');
}

/** Loads the zone data on first use. */
export function useZones(): UseQueryResult<Zones> {
  return useLazyModule('zones', importZones);
}
