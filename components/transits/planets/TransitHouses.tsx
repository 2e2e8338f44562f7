import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryContent } from '@/components/ui/QueryContent';
import { Text } from '@/components/ui/Text';
import type { Body } from '@/lib/domain/astrology';
import { useBirthSign } from '@/lib/features/chart/selected-birth-sign';
import type { ProfileChart } from '@/lib/features/chart/types';
import { listHouseOrigins, resolveTransitHouse } from '@/lib/features/transits/transit-houses';
import { useContent } from '@/lib/platform/query/use-content';

import { NatalHouseText } from '../NatalHouseText';

interface Props {
  profileChart: ProfileChart;
  body: Body;
  sign: number;
}

/** A transit's natal houses, and the editorial note for the primary one. */
export function TransitHouses(props: Props): ReactElement {
  const { t } = useTranslation('transits');
  const notesQuery = useContent('transitNotes');
  const { profileChart, body, sign } = props;
  const origins = listHouseOrigins(profileChart.chartWindow);
  const house = resolveTransitHouse(sign, useBirthSign(profileChart, origins[0]));

  function formatNote(notesByHouse: Record<number, string>): string {
    const note = notesByHouse[house.value];
    return house.certain ? note : t('planets.conditionalNote', { note });
  }

  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap items-center gap-x-3">
        {origins.map((origin, index) => (
          <NatalHouseText
            key={origin}
            {...props}
            origin={origin}
            variant={index === 0 ? 'label' : 'muted'}
            className={index === 0 ? 'text-accent' : undefined}
          />
        ))}
      </View>
      <QueryContent query={notesQuery} skeletonHeight={40}>
        {(notes) => <Text>{formatNote(notes[body])}</Text>}
      </QueryContent>
    </View>
  );
}
