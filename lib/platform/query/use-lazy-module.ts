import { useQuery, type UseQueryResult } from '@tanstack/react-query';

/** Loads a module through `import()` on first use, with loading and error states. */
export function useLazyModule<Module>(
  name: string,
  importModule: () => Promise<Module>,
): UseQueryResult<Module> {
  return useQuery({
    queryKey: ['module', name],
    queryFn: importModule,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });
}
