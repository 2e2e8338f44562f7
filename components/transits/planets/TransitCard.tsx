import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { BodyPosition } from '@/lib/astrology';
import { formatDegree } from '@/lib/chart/format-degree';
import type { ProfileChart } from '@/lib/chart/types';
import type { TimeSpan } from '@/lib/timeline/time-span';

import { SignStayLine } from './SignStayLine';
import { RetrogradeMark, TransitHeading } from './TransitHeading';
import { TransitHouses } from './TransitHouses';

interface Props {
  position: BodyPosition;
  stay: TimeSpan | null;
  profileChart: ProfileChart | null;
}

/** Most day steps change only the degree, so every other part is memoised. */
export const TransitCard = memo(function TransitCard({
  position: { body, sign, degree, retrograde },
  stay,
  profileChart,
}: Props): ReactElement {
  return (
    <Card role="listitem" className="gap-2 py-3">
      <View className="flex-row items-center gap-3">
        <TransitHeading body={body} sign={sign} />
        <View className="items-end">
          <Text variant="mono">{formatDegree(degree)}</Text>
          {retrograde && <RetrogradeMark />}
        </View>
      </View>
      {profileChart && <TransitHouses profileChart={profileChart} body={body} sign={sign} />}
      <SignStayLine stay={stay} />
    </Card>
  );
});
