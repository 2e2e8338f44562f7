import type { ReactElement } from 'react';

import { Announcement } from '@/components/ui/Announcement';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Text } from '@/components/ui/Text';
import type { BirthProfile } from '@/lib/contract/records';
import { countCauses } from '@/lib/domain/printout/explain-printout';
import type { Printout } from '@/lib/domain/printout/printout';
import { formatBirthLine } from '@/lib/features/chart/birth-line';
import type { Diagnosis, Explanation } from '@/lib/features/printout/diagnose-printout';
import { describeCauses } from '@/lib/features/printout/explanation-text';
import { useDiagnosis } from '@/lib/features/printout/use-diagnosis';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ExplanationCard } from './ExplanationCard';

function Agreement({ current, explanations }: Diagnosis): ReactElement {
  const locale = useLocale();
  const { title, message, undecided } = locale.t('printout:agrees', { returnObjects: true });
  const causes = explanations.flatMap((explanation) =>
    describeCauses(explanation, current, locale),
  );
  const causeNames = [...new Set(causes.map(({ name }) => name))];
  return (
    <>
      <Card className="gap-2">
        <Announcement message={title} />
        <Text variant="heading">{title}</Text>
        <Text>{message}</Text>
      </Card>
      {causeNames.length > 0 && (
        <Disclosure label={undecided}>
          <Text>{causeNames.join('\n')}</Text>
        </Disclosure>
      )}
    </>
  );
}

function UnexplainedCard({ profile }: { profile: BirthProfile }): ReactElement {
  const locale = useLocale();
  const { title, message } = locale.t('printout:unexplained', { returnObjects: true });
  return (
    <Card className="gap-2">
      <Announcement message={title} />
      <Text variant="heading">{title}</Text>
      <Text>{message}</Text>
      <Text variant="muted">{formatBirthLine(profile, locale)}</Text>
    </Card>
  );
}

interface Props {
  printout: Printout;
  profile: BirthProfile;
  onApply: (explanation: Explanation) => void;
}

export function DiagnosisView({ printout, profile, onApply }: Props): ReactElement {
  const { t } = useLocale();

  function renderDiagnosis(diagnosis: Diagnosis): ReactElement {
    const { current, fitsCurrent, explanations } = diagnosis;
    if (fitsCurrent) return <Agreement {...diagnosis} />;
    if (explanations.length === 0) return <UnexplainedCard profile={profile} />;
    const [firstCount, secondCount] = explanations.map(countCauses);
    const firstRank = firstCount === secondCount ? 'equallySimple' : 'simplest';
    return (
      <>
        {firstRank === 'equallySimple' && <Announcement message={t('printout:several')} />}
        {explanations.length > 1 && <Notice message={t('printout:several')} />}
        {explanations.map((explanation, index) => (
          <ExplanationCard
            key={index}
            explanation={explanation}
            current={current}
            rank={index === 0 ? firstRank : 'alternative'}
            onApply={() => onApply(explanation)}
          />
        ))}
      </>
    );
  }

  return <QueryContent query={useDiagnosis(printout, profile)}>{renderDiagnosis}</QueryContent>;
}
