import { listPossibleValues, mapUncertain, type Uncertain } from '@/lib/domain/astrology';

import type { Locale } from './locale';

/** Every possible value, for text that cannot carry a "?": "Taurus", or "Taurus or Gemini". */
export function formatUncertain<Value>(
  uncertain: Uncertain<Value>,
  formatValue: (value: Value) => string,
  { formatList }: Locale,
): string {
  return formatList(listPossibleValues(mapUncertain(uncertain, formatValue)), 'or');
}
