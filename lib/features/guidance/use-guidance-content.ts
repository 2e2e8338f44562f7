import type { UseQueryResult } from '@tanstack/react-query';

import { useLazyModule } from '@/lib/platform/query/use-lazy-module';

export function useGuidanceContent(): UseQueryResult<typeof import('./guidance-content')> {
  return useLazyModule('guidance', () => import('./guidance-content'));
}
