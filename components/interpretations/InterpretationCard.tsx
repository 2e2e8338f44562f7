import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { GlyphTile } from '@/components/glyphs/GlyphTile';
import { openRoute } from '@/components/navigation/open-route';
import { SaveToggle } from '@/components/saved/SaveToggle';
import { SourceBadge } from '@/components/saved/SourceBadge';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { InterpretationSubject } from '@/lib/domain/readings/interpretations';
import { formatSubjectTitle } from '@/lib/features/interpretations/subject-labels';
import { buildSubjectPath } from '@/lib/features/interpretations/subject-path';
import { getSubjectTerm } from '@/lib/features/interpretations/subject-term';
import { getPassage, type Passages } from '@/lib/features/interpretations/passages';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

interface Props {
  subject: InterpretationSubject;
  passages: Passages;
  /** True when the birth time allows other subjects in this one's place. */
  isCandidate?: boolean;
  /** Whose chart has the subject. `name` is absent once the profile is deleted or hidden. */
  profile?: { id: string; name?: string };
  headingLevel?: number;
  className?: string;
}

export function InterpretationCard({
  subject,
  passages,
  isCandidate = false,
  profile,
  headingLevel = 3,
  className,
}: Props): ReactElement {
  const { t } = useTranslation('interpretations');
  const title = formatSubjectTitle(subject, useLocale());
  const qualifiedTitle = isCandidate ? t('uncertain.cardTitle', { title }) : title;
  const { headline, text, question } = getPassage(subject, passages);
  const refId = buildSubjectPath(subject, { profileId: profile?.id, isCandidate });
  const savedTitle = profile?.name
    ? t('savedTitle', { title: qualifiedTitle, name: profile.name })
    : qualifiedTitle;

  function openChat(): void {
    const draft = t(isCandidate ? 'ask.possibleDraft' : 'ask.draft', { title });
    openRoute({ pathname: '/chat', params: { draft } });
  }

  return (
    <Card
      role="article"
      aria-label={qualifiedTitle}
      className={mergeClasses('pb-1', isCandidate && 'border-dashed border-actionText', className)}
    >
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <GlyphTile>
          <BodyGlyph body={subject.point} />
        </GlyphTile>
        <View className="min-w-40 flex-1">
          {/* The negative margin keeps the 44-point target from spreading the two lines apart. */}
          <View role="heading" aria-level={headingLevel} className="z-10 -my-2.5 items-start">
            <GlossaryTerm
              term={getSubjectTerm(subject)}
              label={title}
              variant="subheading"
              className="py-2.5"
            />
          </View>
          <Text variant="muted">{headline}</Text>
        </View>
        <View className="max-w-full flex-row flex-wrap gap-2 self-start">
          <SourceBadge source="editorial" />
          {isCandidate && <Badge tone="action" label={t('uncertain.badge')} />}
        </View>
      </View>
      <Text variant="prose" selectable>
        {text}
      </Text>
      <View className="border-l-2 border-line pl-3">
        <Text variant="prose" className="text-accent" selectable>
          {question}
        </Text>
      </View>
      <View className="-mx-2 mt-auto flex-row flex-wrap justify-between">
        <SaveToggle
          item={{ sourceType: 'editorial', refId, title: savedTitle, text: `${text} ${question}` }}
        />
        <Button
          variant="plain"
          icon="chatbubble-outline"
          label={t('ask.label')}
          aria-label={t('ask.accessibleLabel', { title })}
          onPress={openChat}
        />
      </View>
    </Card>
  );
}
