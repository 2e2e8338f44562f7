import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFieldBinding } from '@/components/pickers/field-binding';
import { MIXED_KEYPAD } from '@/components/pickers/keypads';
import { RevealButton } from '@/components/ui/RevealButton';
import { TextField } from '@/components/ui/TextField';
import type { BirthForm } from '@/lib/features/profiles/use-birth-form';

import { GroupAndNoteFields } from './GroupAndNoteFields';

/** Starts as a button, unless the profile has a group, a note or an offset that no question offers. */
export function OptionalFields({ form }: { form: BirthForm }): ReactElement {
  const { t } = useTranslation('profiles');
  const { values, birth, answerOffset } = form;
  const offsetBinding = useFieldBinding(form.control, 'offset.text');
  const isAnswer = Boolean(birth?.offsetChoices.ambiguity) && birth?.offset?.kind !== 'custom';
  const hasFixedOffset = values.offset.text !== '' && !isAnswer;
  const [isVisible, setIsVisible] = useState(
    hasFixedOffset || values.groupName !== '' || values.note !== '',
  );

  if (!isVisible) {
    return <RevealButton label={t('editor.moreOptions')} onPress={() => setIsVisible(true)} />;
  }

  return (
    <>
      <GroupAndNoteFields form={form} />
      <TextField
        {...MIXED_KEYPAD}
        {...offsetBinding}
        label={t('offset.label')}
        hint={t('offset.hint')}
        value={values.offset.text}
        onChangeText={(text) => answerOffset({ text })}
      />
    </>
  );
}
