import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DatePartsField } from '@/components/pickers/DatePartsField';
import { QuestionText } from '@/components/ui/QuestionText';
import { TextField } from '@/components/ui/TextField';
import { MAX_ENTRY_LENGTH } from '@/lib/contract/records';
import type { DraftErrors } from '@/lib/features/journal/draft-schema';
import type { EntryDraft } from '@/lib/features/journal/entry-draft';

interface Props {
  draft: EntryDraft;
  errors: DraftErrors;
  onChange: (draft: EntryDraft) => void;
}

/** No input has a `maxLength`, which would silently cut pasted text. */
export function EntryInputs({ draft, errors, onChange }: Props): ReactElement {
  const { t } = useTranslation('journal');
  return (
    <>
      {draft.kind === 'answer' ? (
        <QuestionText question={draft.question} />
      ) : (
        <>
          <TextField
            label={t('fields.title')}
            hint={t('fields.titleHint')}
            value={draft.title}
            error={errors.title}
            onChangeText={(title) => onChange({ ...draft, title })}
          />
          <DatePartsField
            label={t('fields.date')}
            value={draft.date}
            error={errors.date}
            onChange={(date) => onChange({ ...draft, date })}
          />
        </>
      )}
      <TextField
        multiline
        label={t(`fields.text.${draft.kind}`)}
        hint={t('fields.textHint', { maxLength: MAX_ENTRY_LENGTH })}
        style={styles.textInput}
        value={draft.text}
        error={errors.text}
        onChangeText={(text) => onChange({ ...draft, text })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // At a fixed height the input scrolls itself, which keeps the caret above the keyboard.
  textInput: { height: 148, verticalAlign: 'top' },
});
