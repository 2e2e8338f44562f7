import { useMemo, type ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { computeBodyPositions } from '@/lib/astrology';
import type { ProfileChart } from '@/lib/chart/types';
import { useCalculationOptions } from '@/lib/settings/settings-store';
import { describeTransitBasis, getTransitInstant } from '@/lib/transits/transit-instant';

import { NatalOverlay } from './NatalOverlay';
import { TransitList } from './TransitList';

interface Props {
  date: string;
  profileChart: ProfileChart | null;
}

export function PlanetsTab({ date, profileChart }: Props): ReactElement {
  const options = useCalculationOptions();
  const instant = useMemo(() => getTransitInstant(date), [date]);
  const positions = useMemo(() => computeBodyPositions(instant, options), [instant, options]);
  return (
    <TwoColumns
      start={
        <>
          <Text variant="caption" className="text-center">
            {describeTransitBasis(date, options)}
          </Text>
          <NatalOverlay
            window={profileChart?.window}
            transits={positions.map(({ body, sign, retrograde }) => ({ body, sign, retrograde }))}
          />
        </>
      }
      end={<TransitList instant={instant} positions={positions} profileChart={profileChart} />}
    />
  );
}
