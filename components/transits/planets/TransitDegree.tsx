import { createContext, use, type ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { BODIES, type Body, type BodyPosition } from '@/lib/astrology';
import { formatDegree } from '@/lib/chart/format-degree';

/** In the order of `BODIES`. Degrees change on every day step, and bypass the memoised cards. */
export const TransitPositionsContext = createContext<readonly BodyPosition[]>([]);

export function TransitDegree({ body }: { body: Body }): ReactElement {
  const { degree } = use(TransitPositionsContext)[BODIES.indexOf(body)];
  return (
    <Text variant="mono" className="min-w-14 text-right">
      {formatDegree(degree)}
    </Text>
  );
}
