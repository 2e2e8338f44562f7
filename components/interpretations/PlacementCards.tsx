import type { ReactNode } from 'react';

import { UncertaintyChip } from '@/components/chart/UncertaintyChip';
import { listPossibleValues, mapUncertain } from '@/lib/astrology';
import { describeCandidates } from '@/lib/chart/birth-clock';
import type { ProfileChart } from '@/lib/chart/types';
import { formatSubjectElement, formatSubjectValue } from '@/lib/interpretations/subject-labels';
import type { PassagesModule } from '@/lib/interpretations/use-passages';
import type { UncertainSubject } from '@/lib/readings/interpretations';
import { useAstrologyNames } from '@/lib/settings/use-astrology-names';

import { CandidateCards } from './CandidateCards';

interface Props {
  profileChart: ProfileChart;
  placements: UncertainSubject[];
  passages: PassagesModule;
}

export function PlacementCards({ profileChart, placements, passages }: Props): ReactNode {
  const names = useAstrologyNames();
  return placements.map((placement) => {
    const element = formatSubjectElement(placement.value, names);
    const values = mapUncertain(placement, (subject) => formatSubjectValue(subject, names));
    return (
      <CandidateCards
        key={element}
        subjects={listPossibleValues(placement)}
        passages={passages}
        explanation={describeCandidates(profileChart, values)}
        chip={<UncertaintyChip profileChart={profileChart} subject={element} uncertain={values} />}
      />
    );
  });
}
