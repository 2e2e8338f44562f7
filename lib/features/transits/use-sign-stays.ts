import { useEffect, useState } from 'react';

import { BODIES, type Body, type CalculationOptions } from '@/lib/domain/astrology';
import { containsInstant, type TimeSpan } from '@/lib/domain/time/time-span';

import { searchSignStay } from './incremental-search';

type SearchResults = Partial<Record<Body, { stay: TimeSpan; options: CalculationOptions }>>;

/**
 * Each body's stay in its sign, in the order of `BODIES`, or null until it is found. Bodies are
 * searched one at a time, and a stay is reused for as long as it contains `instant`.
 */
export function useSignStays(instant: Date, options: CalculationOptions): (TimeSpan | null)[] {
  const [results, setResults] = useState<SearchResults>({});
  const stays = BODIES.map((body) => {
    const result = results[body];
    const isCurrent = result?.options === options && containsInstant(result.stay, instant);
    return isCurrent ? result.stay : null;
  });
  const pendingBody = BODIES.find((_body, index) => stays[index] === null);

  useEffect(() => {
    if (!pendingBody) return;
    const controller = new AbortController();
    searchSignStay(pendingBody, instant, options, controller.signal).then(
      (stay) => setResults((previous) => ({ ...previous, [pendingBody]: { stay, options } })),
      (error: unknown) => {
        if (!controller.signal.aborted) throw error;
      },
    );
    return () => controller.abort();
  }, [pendingBody, instant, options]);

  return stays;
}
