import { addDays } from 'date-fns/addDays';
import { useEffect, useState } from 'react';

import { BODIES, type Body, type CalculationOptions } from '@/lib/domain/astrology';
import { containsInstant, type TimeSpan } from '@/lib/domain/time/time-span';

import { searchSignStay } from './incremental-search';

/** In search order. With both adjacent days, a step across an ingress finds its stay ready. */
const DAY_OFFSETS = [0, 1, -1];

interface SearchResult {
  stay: TimeSpan;
  options: CalculationOptions;
}

type SearchResults = Partial<Record<Body, SearchResult[]>>;

function isResultValid(result: SearchResult, instant: Date, options: CalculationOptions): boolean {
  return result.options === options && containsInstant(result.stay, instant);
}

function listKnownStays(
  results: SearchResults,
  instant: Date,
  options: CalculationOptions,
): (TimeSpan | null)[] {
  return BODIES.map((body) => {
    const match = results[body]?.find((result) => isResultValid(result, instant, options));
    return match?.stay ?? null;
  });
}

/**
 * Each body's stay in its sign, in the order of `BODIES`, or null until it is found. Bodies are
 * searched one at a time, and a stay is reused for as long as it contains `instant`.
 */
export function useSignStays(instant: Date, options: CalculationOptions): (TimeSpan | null)[] {
  const [results, setResults] = useState<SearchResults>({});

  useEffect(() => {
    const days = DAY_OFFSETS.map((offset) => addDays(instant, offset));
    const pendingInstant = days.find((day) => listKnownStays(results, day, options).includes(null));
    if (!pendingInstant) return;
    const body = BODIES[listKnownStays(results, pendingInstant, options).indexOf(null)];
    const keptResults = (results[body] ?? []).filter((result) =>
      days.some((day) => isResultValid(result, day, options)),
    );
    const controller = new AbortController();
    searchSignStay(body, pendingInstant, options, controller.signal).then(
      (stay) => setResults({ ...results, [body]: [{ stay, options }, ...keptResults] }),
      (error: unknown) => {
        if (!controller.signal.aborted) throw error;
      },
    );
    return () => controller.abort();
  }, [results, instant, options]);

  return listKnownStays(results, instant, options);
}
