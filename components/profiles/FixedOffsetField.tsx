import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFieldBinding } from '@/components/pickers/field-binding';
import { MIXED_KEYPAD } from '@/components/pickers/keypads';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import type { BirthForm } from '@/lib/features/profiles/use-birth-form';

/** Starts as a button, unless the profile has an offset that no question offers. */
export function FixedOffsetField({ form }: { form: BirthForm }): ReactElement {
  const { t } = useTranslation('profiles');
  const { values, birth, answerOffset } = form;
  const binding = useFieldBinding(form.control, 'offset.text');
  const isAnswer = Boolean(birth?.offsetChoices.ambiguity) && birth?.offset?.kind !== 'custom';
  const [isVisible, setIsVisible] = useState(values.offset.text !== '' && !isAnswer);

  return isVisible ? (
    <TextField
      {...MIXED_KEYPAD}
      {...binding}
      label={t('offset.label')}
      hint={t('offset.hint')}
      value={values.offset.text}
      onChangeText={(text) => answerOffset({ text })}
    />
  ) : (
    <Button
      variant="plain"
      icon="time-outline"
      className="-my-2 -ml-2 max-w-full self-start"
      label={t('offset.show')}
      onPress={() => setIsVisible(true)}
    />
  );
}
