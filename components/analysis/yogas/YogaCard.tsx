import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UncertaintyChip } from '@/components/chart/UncertaintyChip';
import { AnswerControl } from '@/components/journal/AnswerControl';
import { SharePassageButton } from '@/components/picture/SharePassageButton';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { listPossibleValues, mapUncertain } from '@/lib/domain/astrology';
import { isYogaFormed, type ResolvedYoga } from '@/lib/domain/astrology/classical/yogas';
import { describeYogaEvidence } from '@/lib/features/analysis/yogas/describe-placement';
import { describeYogaFrequency } from '@/lib/features/analysis/yogas/yoga-frequency';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { YogaPlacementList } from './YogaPlacementList';

interface Props {
  /** Its status must not be `absent`. */
  yoga: ResolvedYoga;
  profileChart: ProfileChart;
}

export function YogaCard({ yoga: { id, status, evidence }, profileChart }: Props): ReactElement {
  const { t } = useTranslation('yogas');
  const locale = useLocale();
  const { name, rule, meaning, question } = t(`definitions.${id}`, { returnObjects: true });
  const subject = t('subject', { name });
  const qualifiedName = status === 'possible' ? locale.t('forYou:possible', { text: name }) : name;
  // The pattern may occur only at other times than the stated one.
  const candidates = [evidence.value, ...listPossibleValues(evidence)];
  const occurrences = candidates.filter(({ placements }) => placements.length > 0);
  const shown = occurrences.find(isYogaFormed) ?? occurrences[0];

  return (
    <Card
      className={mergeClasses(
        'pb-2 md:grow md:basis-2/5',
        status === 'possible' && 'border-dashed border-line',
      )}
    >
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center">
          <Text variant="heading" aria-level={3} className="shrink">
            {name}
          </Text>
          <UncertaintyChip
            profileChart={profileChart}
            subject={subject}
            uncertain={mapUncertain(evidence, (value) => describeYogaEvidence(value, locale))}
          />
        </View>
        <Text variant="caption" className="font-strong text-accent">
          {describeYogaFrequency(id, locale)}
        </Text>
        <Text variant="muted">{rule}</Text>
      </View>
      <YogaPlacementList
        title={evidence.certain ? undefined : t('possiblePlacementsLabel')}
        placements={shown.placements}
      />
      <YogaPlacementList title={t('cancellationsLabel')} placements={shown.cancellations} />
      <Text>{meaning}</Text>
      <View>
        <Text className="text-accent">{question}</Text>
        <AnswerControl refId={`/yogas?yoga=${id}`} title={subject} question={question}>
          <SharePassageButton
            subject={t('title')}
            headline={qualifiedName}
            text={meaning}
            question={question}
            note={rule}
          />
        </AnswerControl>
      </View>
    </Card>
  );
}
