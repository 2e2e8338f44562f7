import type { UseQueryResult } from '@tanstack/react-query';

import { useLazyModule } from '@/lib/platform/query/use-lazy-module';

export type PassagesModule = typeof import('@/lib/domain/readings/interpretations/passages');

export function importPassages(): Promise<PassagesModule> {
  return import('@/lib/domain/readings/interpretations/passages');
}

export function usePassages(): UseQueryResult<PassagesModule> {
  return useLazyModule('interpretations', importPassages);
}
