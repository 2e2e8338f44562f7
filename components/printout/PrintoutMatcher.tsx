import { type ReactElement, useState } from 'react';

import { ArticleLink } from '@/components/glossary/ArticleLink';
import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import type { BirthProfile } from '@/lib/contract/records';
import { PRINTOUT_FIELDS, type PrintoutTexts } from '@/lib/features/printout/printout-schema';
import { useApplyExplanation } from '@/lib/features/printout/use-apply-explanation';
import type { Locale } from '@/lib/platform/i18n/locale';
import { useContent } from '@/lib/platform/query/use-content';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { DiagnosisView } from './DiagnosisView';
import { type PrintoutEntry, PrintoutForm } from './PrintoutForm';

function describeTexts(texts: PrintoutTexts, { t }: Locale): string {
  return PRINTOUT_FIELDS.filter((field) => texts[field].trim() !== '')
    .map((field) =>
      t('printout:enteredValue', {
        label: t(`printout:fields.${field}.label`),
        text: texts[field],
      }),
    )
    .join('\n');
}

/** The answer replaces the form, so that it is in view on a phone. */
export function PrintoutMatcher({ profile }: { profile: BirthProfile }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const glossaryQuery = useContent('glossary');
  const [entry, setEntry] = useState<PrintoutEntry | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const { applyExplanation, undoExplanation } = useApplyExplanation(profile);

  function submitEntry(newEntry: PrintoutEntry): void {
    setEntry(newEntry);
    setIsEditing(false);
  }

  const undoNotice = undoExplanation && (
    <Notice
      icon="checkmark-circle-outline"
      message={t('printout:apply.done', { name: profile.name })}
    >
      <Button
        variant="secondary"
        label={t('actions.undo')}
        onPress={undoExplanation}
        className="md:self-start"
      />
    </Notice>
  );
  if (!entry || isEditing) {
    return (
      <>
        {undoNotice}
        <QueryContent query={glossaryQuery}>
          {(glossary) => (
            <PrintoutForm
              profile={profile}
              glossary={glossary}
              initialTexts={entry?.texts}
              onSubmit={submitEntry}
            />
          )}
        </QueryContent>
      </>
    );
  }
  return (
    <>
      {undoNotice}
      <DiagnosisView printout={entry.printout} profile={profile} onApply={applyExplanation} />
      <RowGroup>
        <ListRow
          icon="create-outline"
          label={t('printout:edit')}
          description={describeTexts(entry.texts, locale)}
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      <ArticleLink article="ayanamsas-and-nodes" label={t('printout:article')} />
      <GlossaryLinks
        terms={[
          'ayanamsa',
          'true-node',
          'dasha-year',
          'war-time',
          'daylight-saving',
          'local-mean-time',
        ]}
      />
    </>
  );
}
