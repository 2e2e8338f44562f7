import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UncertaintyChip } from '@/components/chart/UncertaintyChip';
import { Text } from '@/components/ui/Text';
import { listPossibleValues, mapUncertain } from '@/lib/astrology';
import { describeCandidates } from '@/lib/chart/birth-clock';
import type { ProfileChart } from '@/lib/chart/types';
import { formatSubjectElement, formatSubjectValue } from '@/lib/interpretations/subject-labels';
import type { PassagesModule } from '@/lib/interpretations/use-passages';
import { getSubjectId, type UncertainSubject } from '@/lib/readings/interpretations';
import { useAstrologyNames } from '@/lib/settings/use-astrology-names';

import { InterpretationCard } from './InterpretationCard';

interface Props {
  profileChart: ProfileChart;
  placement: UncertainSubject;
  passages: PassagesModule;
}

/** One card for each value that the placement may have, under a notice when there are several. */
export function PlacementCards({ profileChart, placement, passages }: Props): ReactElement {
  const { t } = useTranslation('interpretations');
  const names = useAstrologyNames();
  const element = formatSubjectElement(placement.value, names);
  const values = mapUncertain(placement, (subject) => formatSubjectValue(subject, names));
  return (
    <>
      {!placement.certain && (
        <View className="w-full flex-row items-center gap-2 rounded-card border border-border bg-actionTint py-2 pl-4 pr-2">
          <View className="flex-1">
            <Text variant="label">{t('uncertain.title', { element })}</Text>
            <Text>{describeCandidates(profileChart, values)}</Text>
          </View>
          <UncertaintyChip profileChart={profileChart} subject={element} uncertain={values} />
        </View>
      )}
      {listPossibleValues(placement).map((subject) => (
        <InterpretationCard
          key={getSubjectId(subject)}
          subject={subject}
          passages={passages}
          isCandidate={!placement.certain}
          className="md:grow md:basis-2/5"
        />
      ))}
    </>
  );
}
