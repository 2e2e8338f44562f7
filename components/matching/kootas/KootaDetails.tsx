import type { ReactElement } from 'react';

import { RuleNote } from '@/components/analysis/RuleNote';
import { AnswerControl } from '@/components/journal/AnswerControl';
import { SourceBadge } from '@/components/saved/SourceBadge';
import { QuestionText } from '@/components/ui/QuestionText';
import { Text } from '@/components/ui/Text';
import type { KootaId } from '@/lib/domain/astrology/classical/kootas';
import { describeKootaInput, listKootaWorkings } from '@/lib/features/matching/koota-text';
import { getMatchNames, type ProfileMatch } from '@/lib/features/matching/profile-match';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { MoonComparison } from '../MoonComparison';
import { WorkingLines } from '../WorkingLines';

export function KootaDetails({ id, match }: { id: KootaId; match: ProfileMatch }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { name, meaning, input, rule, question } = t(`matching:kootas.${id}`, {
    returnObjects: true,
  });
  const { bride, groom } = match.charts;
  return (
    <>
      <Text>{meaning}</Text>
      <MoonComparison
        match={match}
        title={input}
        describeMoon={(moon) => describeKootaInput(id, moon, locale)}
      />
      <WorkingLines workings={listKootaWorkings(id, match.pairs, locale)} />
      <RuleNote rule={rule} />
      <QuestionText question={question}>
        <AnswerControl
          refId={`/matching?bride=${bride.profile.id}&groom=${groom.profile.id}&koota=${id}`}
          title={t('matching:answerTitle', { ...getMatchNames(match), koota: name })}
          question={question}
        >
          <SourceBadge source="editorial" />
        </AnswerControl>
      </QuestionText>
    </>
  );
}
