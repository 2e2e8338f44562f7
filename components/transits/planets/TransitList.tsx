import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SourceBadge } from '@/components/saved/SourceBadge';
import { Text } from '@/components/ui/Text';
import type { BodyPosition } from '@/lib/domain/astrology';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useSignStays } from '@/lib/features/transits/use-sign-stays';
import { useCalculationOptions } from '@/lib/platform/settings/settings-store';

import { TransitCard } from './TransitCard';
import { TransitPositionsContext } from './TransitPosition';

function ListHeading({ hasNotes }: { hasNotes: boolean }): ReactElement {
  const { t } = useTranslation('transits');
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Text variant="eyebrow" role="heading" aria-level={2}>
        {t(hasNotes ? 'planets.listTitle' : 'planets.listTitleWithoutNotes')}
      </Text>
      {hasNotes && <SourceBadge source="editorial" />}
    </View>
  );
}

interface Props {
  instant: Date;
  positions: BodyPosition[];
  profileChart: ProfileChart | null;
}

export function TransitList({ instant, positions, profileChart }: Props): ReactElement {
  const stays = useSignStays(instant, useCalculationOptions());
  return (
    <View className="gap-2">
      <ListHeading hasNotes={profileChart !== null} />
      <View role="list" className="gap-2">
        <TransitPositionsContext value={positions}>
          {positions.map(({ body, sign, retrograde }, index) => (
            <TransitCard
              key={body}
              body={body}
              sign={sign}
              isRetrograde={retrograde}
              stay={stays[index]}
              profileChart={profileChart}
            />
          ))}
        </TransitPositionsContext>
      </View>
    </View>
  );
}
