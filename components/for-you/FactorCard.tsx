import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AskButton } from '@/components/interpretations/AskButton';
import { AnswerControl } from '@/components/journal/AnswerControl';
import { SharePassageButton } from '@/components/picture/SharePassageButton';
import { SaveToggle } from '@/components/saved/SaveToggle';
import { SourceBadge } from '@/components/saved/SourceBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { QuestionText } from '@/components/ui/QuestionText';
import { Text } from '@/components/ui/Text';
import type { PersonalFactor } from '@/lib/domain/readings/personal';
import type { ProfileChart } from '@/lib/features/chart/types';
import { describeImminentEnd, listFactorDateLines } from '@/lib/features/for-you/factor-dates';
import { getFactorTitle, getPeriodLordNames } from '@/lib/features/for-you/factor-names';
import { getFactorPassage, type FactorPassages } from '@/lib/features/for-you/factor-passage';
import { buildFactorPath } from '@/lib/features/for-you/factor-path';
import { useToday } from '@/lib/features/for-you/use-today';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { FactorHeader, FactorHero } from './FactorHeader';
import { ReasonChip } from './ReasonChip';

interface Props {
  factor: PersonalFactor;
  profileChart: ProfileChart;
  passages: FactorPassages;
  hasHero?: boolean;
}

export function FactorCard({ factor, profileChart, passages, hasHero }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { today } = useToday();
  const { id: profileId, name } = profileChart.profile;
  const passage = getFactorPassage(factor, passages);
  const title = getFactorTitle(factor, locale);
  const dateLines = listFactorDateLines(factor, profileChart, locale);
  const imminentEnd = describeImminentEnd(factor, profileChart, today, locale);
  const header = { body: factor.body, headline: passage.headline, title, dates: dateLines[0] };
  const source = {
    refId: buildFactorPath(factor, profileId),
    title: t('forYou:savedTitle', { title, name }),
  };
  const savedText = t('forYou:savedText', { ...passage, dates: dateLines.join('\n') });
  return (
    <Card
      role="article"
      aria-label={title}
      className={mergeClasses(
        'gap-0 overflow-hidden p-0',
        !factor.isCertain && 'border-dashed border-actionText',
      )}
    >
      {hasHero ? (
        <FactorHero
          {...header}
          eyebrow={t('forYou:heroTitle', { name })}
          imminentEnd={imminentEnd}
        />
      ) : (
        <FactorHeader {...header} />
      )}
      <View className="px-4 py-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <ReasonChip factor={factor} profileChart={profileChart} />
          {hasHero && <SourceBadge source="editorial" />}
          {!hasHero && imminentEnd !== null && <Badge tone="action" label={imminentEnd} />}
        </View>
        <View className="gap-3 py-1">
          <Text variant="prose" selectable>
            {passage.text}
          </Text>
          <QuestionText question={passage.question} />
        </View>
        <AnswerControl {...source} question={passage.question}>
          <SaveToggle item={{ ...source, sourceType: 'editorial', text: savedText }} />
          {/* The draft and the picture omit the dates, because those of a period reveal the birth time. */}
          {factor.kind === 'period' && (
            <AskButton
              title={title}
              draft={t(
                `forYou:ask.${factor.isCertain ? 'draft' : 'possibleDraft'}`,
                getPeriodLordNames(factor, locale),
              )}
            />
          )}
          <SharePassageButton subject={title} {...passage} />
        </AnswerControl>
      </View>
    </Card>
  );
}
