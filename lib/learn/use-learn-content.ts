import type { UseQueryResult } from '@tanstack/react-query';

import { useLazyModule } from '@/lib/query/use-lazy-module';

export function useGlossary(): UseQueryResult<typeof import('./glossary')> {
  return useLazyModule('glossary', () => import('./glossary'));
}
