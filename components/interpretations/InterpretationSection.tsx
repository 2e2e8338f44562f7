import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getSubjectId, type UncertainSubject } from '@/lib/domain/readings/interpretations';
import type { ProfileChart } from '@/lib/features/chart/types';
import type { Passages } from '@/lib/features/interpretations/passages';

import { PlacementCards } from './PlacementCards';

export interface SectionContent {
  title: string;
  introduction?: string;
  placements: UncertainSubject[];
  /** Whether the cards of uncertain placements start hidden behind their summary rows. */
  areCandidatesCollapsed?: boolean;
}

interface Props {
  section: SectionContent;
  profileChart: ProfileChart;
  passages: Passages;
}

/** A heading over cards, which take two columns from the `md` breakpoint. */
export function InterpretationSection({
  section,
  profileChart,
  passages,
}: Props): ReactElement | null {
  const { title, introduction, placements, areCandidatesCollapsed = false } = section;
  if (placements.length === 0) return null;
  return (
    <View className="gap-2">
      <View>
        <Text variant="heading">{title}</Text>
        {introduction ? <Text variant="muted">{introduction}</Text> : null}
      </View>
      <View className="gap-3 md:flex-row md:flex-wrap">
        {placements.map((placement) => (
          <PlacementCards
            key={getSubjectId(placement.value)}
            profileChart={profileChart}
            placement={placement}
            passages={passages}
            isInitiallyExpanded={!areCandidatesCollapsed}
          />
        ))}
      </View>
    </View>
  );
}
