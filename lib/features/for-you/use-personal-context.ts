import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CalculationOptions } from '@/lib/domain/astrology';
import {
  createPersonalContext,
  getStaySearchRange,
  listSlowStays,
  SLOW_BODIES,
  type PersonalContext,
  type SlowStay,
} from '@/lib/domain/readings/personal';
import type { TimeSpan } from '@/lib/domain/time/time-span';
import { resolveBirthSign } from '@/lib/features/chart/selected-birth-sign';
import type { ProfileChart } from '@/lib/features/chart/types';
import { searchSlowIngresses } from '@/lib/features/transits/incremental-search';
import { useSettings } from '@/lib/platform/settings/settings-store';

async function searchSlowStays(
  span: TimeSpan,
  options: CalculationOptions,
  signal: AbortSignal,
): Promise<SlowStay[]> {
  const searches = SLOW_BODIES.map(async (body) => {
    const range = getStaySearchRange(body, span);
    return listSlowStays(body, await searchSlowIngresses(body, range, options, signal));
  });
  return (await Promise.all(searches)).flat();
}

/** A chart's factors over `span`, for its selected Moon sign. Profiles share the search. */
export function usePersonalContext(
  profileChart: ProfileChart,
  span: TimeSpan,
): UseQueryResult<PersonalContext> {
  const { options } = profileChart.chartWindow;
  const selections = useSettings((settings) => settings.selectedBirthSigns);

  function selectContext(stays: SlowStay[]): PersonalContext {
    const moonSign = resolveBirthSign(profileChart, 'moon', selections);
    return createPersonalContext(profileChart.chartWindow, stays, moonSign);
  }

  return useQuery({
    queryKey: ['slow-stays', span, options],
    queryFn: ({ signal }) => searchSlowStays(span, options, signal),
    select: selectContext,
    staleTime: Infinity,
    structuralSharing: false,
  });
}
