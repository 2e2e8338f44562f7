import { type ReactElement } from 'react';
import { View } from 'react-native';

import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { PassageBody, type PassageProps } from '@/components/interpretations/PassageBody';
import { Card } from '@/components/ui/Card';
import { DisclosureRow } from '@/components/ui/DisclosureRow';
import { Text } from '@/components/ui/Text';
import { getSubjectId } from '@/lib/domain/readings/interpretations';
import type { FirstHouse, HouseReading } from '@/lib/domain/readings/interpretations/house-reading';
import { getHouseId } from '@/lib/features/glossary/term-ids';
import { getPassage } from '@/lib/features/interpretations/passages';
import { formatQualifiedTitle } from '@/lib/features/interpretations/subject-labels';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props extends Pick<PassageProps, 'profile' | 'passages'> {
  reading: HouseReading;
  meaning: string;
  origin: FirstHouse['origin'];
  /** The main house's first passage starts expanded. */
  isMainHouse: boolean;
}

function PassageDisclosure({
  isInitiallyExpanded,
  ...passageProps
}: PassageProps & { isInitiallyExpanded: boolean }): ReactElement {
  const locale = useLocale();
  const { subject, passages, isCandidate } = passageProps;
  return (
    <View className="border-t border-border">
      <DisclosureRow
        label={getPassage(subject, passages).headline}
        description={formatQualifiedTitle({ subject, isCertain: !isCandidate }, locale)}
        isInitiallyExpanded={isInitiallyExpanded}
      >
        <View className="gap-3 px-4 pb-1">
          <PassageBody {...passageProps} />
        </View>
      </DisclosureRow>
    </View>
  );
}

export function HouseReadingCard({
  reading,
  meaning,
  origin,
  isMainHouse,
  ...passageProps
}: Props): ReactElement {
  const { t, names } = useLocale();
  const houseLabel = t(`guidance:houses.labels.${origin}`, {
    house: names.getHouseName(reading.house),
    sign: names.getSignName(reading.sign),
  });
  return (
    <Card role="article" aria-label={houseLabel} className="gap-0 p-0">
      <View className="rounded-t-card bg-stripe px-4 pt-3">
        <Text variant="subheading" role="heading" aria-level={2}>
          {meaning}
        </Text>
        <View className="-mt-1.5 items-start">
          <GlossaryTerm
            term={getHouseId(reading.house)}
            label={houseLabel}
            variant="muted"
            className="py-2.5"
          />
        </View>
      </View>
      {reading.subjects.map(({ subject, isCertain }, index) => (
        <PassageDisclosure
          key={getSubjectId(subject)}
          {...passageProps}
          subject={subject}
          isCandidate={!isCertain}
          isInitiallyExpanded={isMainHouse && index === 0}
        />
      ))}
    </Card>
  );
}
