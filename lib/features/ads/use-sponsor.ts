import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { Sponsor } from '@/lib/contract/sponsors';
import { useServices } from '@/lib/platform/services/services-context';

/** A sponsor chosen at random on mount. Null when there is none or the last request failed. */
export function useSponsor(): Sponsor | null {
  const { backend } = useServices();
  const [randomFraction] = useState(Math.random);
  const { data: sponsors = [], isError } = useQuery({
    queryKey: ['sponsors'],
    queryFn: () => backend.getSponsors(),
    meta: { isPersisted: true },
    refetchOnWindowFocus: false,
  });
  if (isError || sponsors.length === 0) return null;
  return sponsors[Math.floor(randomFraction * sponsors.length)];
}
