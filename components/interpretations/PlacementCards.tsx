import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DisclosureButton } from '@/components/ui/DisclosureButton';
import { listPossibleValues, mapUncertain } from '@/lib/domain/astrology';
import { getSubjectId, type UncertainSubject } from '@/lib/domain/readings/interpretations';
import { describeCandidates } from '@/lib/features/chart/birth-clock';
import type { ProfileChart } from '@/lib/features/chart/types';
import {
  formatSubjectElement,
  formatSubjectValue,
} from '@/lib/features/interpretations/subject-labels';
import type { Passages } from '@/lib/features/interpretations/passages';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { InterpretationCard } from './InterpretationCard';

interface Props {
  profileChart: ProfileChart;
  placement: UncertainSubject;
  passages: Passages;
}

/** One card for each value that the placement may have, under a summary row when there are several. */
export function PlacementCards({ profileChart, placement, passages }: Props): ReactElement {
  const { t } = useTranslation('interpretations');
  const locale = useLocale();
  // An uncertain ascendant gives each of the nine bodies two or more candidate houses.
  const [isExpanded, setIsExpanded] = useState(placement.value.kind !== 'house');
  const cards = listPossibleValues(placement).map((subject) => (
    <InterpretationCard
      key={getSubjectId(subject)}
      subject={subject}
      passages={passages}
      profile={profileChart.profile}
      isCandidate={!placement.certain}
      className="md:grow md:basis-2/5"
    />
  ));
  if (placement.certain) return <>{cards}</>;

  const values = mapUncertain(placement, (subject) => formatSubjectValue(subject, locale));
  return (
    <View className="w-full gap-3 md:flex-row md:flex-wrap">
      <View className="w-full rounded-card border border-border bg-actionTint">
        <DisclosureButton
          icon="help-circle-outline"
          label={t('uncertain.title', { element: formatSubjectElement(placement.value, locale) })}
          description={describeCandidates(profileChart, values, locale)}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      </View>
      {isExpanded && cards}
    </View>
  );
}
