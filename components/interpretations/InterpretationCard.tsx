import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { GlyphTile } from '@/components/glyphs/GlyphTile';
import { SourceBadge } from '@/components/saved/SourceBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getPassage } from '@/lib/features/interpretations/passages';
import {
  formatQualifiedTitle,
  formatSubjectTitle,
} from '@/lib/features/interpretations/subject-labels';
import { getSubjectTerm } from '@/lib/features/interpretations/subject-term';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { PassageBody, type PassageProps } from './PassageBody';

interface Props extends PassageProps {
  headingLevel?: number;
  className?: string;
}

export function InterpretationCard({
  headingLevel = 3,
  className,
  ...passageProps
}: Props): ReactElement {
  const locale = useLocale();
  const { subject, passages, isCandidate } = passageProps;
  return (
    <Card
      role="article"
      aria-label={formatQualifiedTitle({ subject, isCertain: !isCandidate }, locale)}
      className={mergeClasses('pb-1', isCandidate && 'border-dashed border-actionText', className)}
    >
      <View className="flex-row items-start gap-3">
        <GlyphTile>
          <BodyGlyph body={subject.point} />
        </GlyphTile>
        <View className="flex-1">
          <Text variant="subheading" role="heading" aria-level={headingLevel}>
            {getPassage(subject, passages).headline}
          </Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            {/* The negative margin keeps the 44-point target from spreading the two lines apart. */}
            <View className="z-10 -my-3 max-w-full">
              <GlossaryTerm
                term={getSubjectTerm(subject)}
                label={formatSubjectTitle(subject, locale)}
                variant="muted"
                className="py-3"
              />
            </View>
            <View className="max-w-full flex-row flex-wrap gap-2">
              <SourceBadge source="editorial" />
              {isCandidate && (
                <Badge tone="action" label={locale.t('interpretations:uncertain.badge')} />
              )}
            </View>
          </View>
        </View>
      </View>
      <PassageBody {...passageProps} />
    </Card>
  );
}
