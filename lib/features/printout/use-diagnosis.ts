import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { BirthProfile } from '@/lib/contract/records';
import type { Printout } from '@/lib/domain/printout/printout';
import { useCalculationOptions } from '@/lib/platform/settings/settings-store';

import { diagnosePrintout, type Diagnosis } from './diagnose-printout';

export function useDiagnosis(printout: Printout, profile: BirthProfile): UseQueryResult<Diagnosis> {
  const options = useCalculationOptions();
  return useQuery({
    queryKey: ['printout', printout, profile, options],
    queryFn: () => diagnosePrintout(printout, profile, options, new Date()),
    staleTime: Infinity,
  });
}
