import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignCandidateChips } from '@/components/chart/SignCandidateChips';
import { MissingBirthTimeNotice } from '@/components/profiles/MissingBirthTimeNotice';
import { SourceBadge } from '@/components/saved/SourceBadge';
import { Text } from '@/components/ui/Text';
import { resolveRunningLords } from '@/lib/domain/astrology';
import { readHouse } from '@/lib/domain/readings/interpretations/house-reading';
import { findPeriodInfluence } from '@/lib/domain/readings/interpretations/period-influence';
import type { ProfileChart } from '@/lib/features/chart/types';
import type { LinkedHouse, PeriodNotes } from '@/lib/features/guidance/guidance-content';
import { useFirstHouse } from '@/lib/features/guidance/use-first-house';
import type { Passages } from '@/lib/features/interpretations/passages';
import { useDeviceNoon } from '@/lib/platform/clock/use-device-noon';

import { HouseReadingCard } from './HouseReadingCard';
import { PeriodInfluenceCard } from './PeriodInfluenceCard';

interface Props {
  profileChart: ProfileChart;
  passages: Passages;
  /** The topic's main house comes first. */
  houses: LinkedHouse[];
  periodNotes: PeriodNotes;
}

export function ChartReading({ profileChart, passages, houses, periodNotes }: Props): ReactElement {
  const { t } = useTranslation('guidance');
  const now = useDeviceNoon();
  const { profile, chartWindow, dashas } = profileChart;
  const { origin, sign, selectSign } = useFirstHouse(profileChart);
  const readings = houses.map(({ house }) =>
    readHouse(chartWindow, house, { origin, sign: sign.value }),
  );
  const influence =
    dashas && findPeriodInfluence(resolveRunningLords(chartWindow, dashas, now), readings);
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="muted" className="max-w-full grow basis-48">
          {t('houses.profile', { name: profile.name })}
        </Text>
        <SourceBadge source="editorial" />
      </View>
      {origin === 'moon' && (
        <MissingBirthTimeNotice profileId={profile.id} message={t('houses.fromMoon')} />
      )}
      <SignCandidateChips
        profileChart={profileChart}
        point={origin}
        sign={sign}
        onChange={selectSign}
      />
      {influence && (
        <PeriodInfluenceCard
          influence={influence}
          notes={periodNotes}
          isAscendantCertain={sign.certain}
        />
      )}
      {readings.map((reading, index) => (
        <HouseReadingCard
          key={reading.house}
          reading={reading}
          meaning={houses[index].meaning}
          origin={origin}
          isMainHouse={index === 0}
          profile={profile}
          passages={passages}
        />
      ))}
    </>
  );
}
