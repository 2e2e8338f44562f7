import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { computeBodyPositions } from '@/lib/domain/astrology';
import type { ProfileChart } from '@/lib/features/chart/types';
import {
  describeTransitBasis,
  getTransitInstant,
  getTransitOffsetSeconds,
} from '@/lib/features/transits/transit-instant';
import { useCalculationOptions } from '@/lib/platform/settings/settings-store';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { NatalOverlay } from './NatalOverlay';
import { TransitList } from './TransitList';

function BasisLine({ offsetSeconds }: { offsetSeconds: number }): ReactElement {
  const locale = useLocale();
  const options = useCalculationOptions();
  return (
    <Text variant="caption" className="text-center">
      {describeTransitBasis(offsetSeconds, options, locale)}
    </Text>
  );
}

interface Props {
  date: string;
  profileChart: ProfileChart | null;
}

export function PlanetsTab({ date, profileChart }: Props): ReactElement {
  const options = useCalculationOptions();
  const instant = getTransitInstant(date);
  const positions = computeBodyPositions(instant, options);
  const overview = (
    <>
      <BasisLine offsetSeconds={getTransitOffsetSeconds(date)} />
      <NatalOverlay
        profileChart={profileChart}
        transits={positions.map(({ body, sign, retrograde }) => ({ body, sign, retrograde }))}
      />
    </>
  );
  const list = <TransitList instant={instant} positions={positions} profileChart={profileChart} />;

  if (profileChart?.chartWindow.hasBirthTime) return <TwoColumns start={overview} end={list} />;
  return (
    <View className="w-full max-w-column gap-3 self-center">
      {overview}
      {list}
    </View>
  );
}
