import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFieldBinding } from '@/components/pickers/field-binding';
import { MIXED_KEYPAD } from '@/components/pickers/keypads';
import { ZoneBorderQuestion } from '@/components/pickers/ZoneBorderQuestion';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import type { BirthForm } from '@/lib/features/profiles/use-birth-form';
import { formatUtcOffset } from '@/lib/platform/i18n/format-place';

import { OffsetQuestion } from './OffsetQuestion';

/** The questions stand last in the form, so that their errors are in view when Save is pressed. */
export function OffsetFields({ form }: { form: BirthForm }): ReactElement {
  const { t } = useTranslation('profiles');
  const { values, birth, changeValues } = form;
  const borderError = useFieldBinding(form.control, 'place.zoneSource').error;
  const offsetBinding = useFieldBinding(form.control, 'offset');
  const isAnswer = Boolean(birth?.offsetChoices.ambiguity) && birth?.offset?.kind !== 'custom';
  const [isFieldVisible, setIsFieldVisible] = useState(values.offset !== '' && !isAnswer);

  return (
    <>
      {isFieldVisible ? (
        <TextField
          {...MIXED_KEYPAD}
          {...offsetBinding}
          label={t('offset.label')}
          hint={t('offset.hint')}
          value={values.offset}
          onChangeText={(offset) => changeValues({ offset })}
        />
      ) : (
        <Button
          variant="plain"
          icon="time-outline"
          className="-my-2 -ml-2 max-w-full self-start"
          label={t('offset.show')}
          onPress={() => setIsFieldVisible(true)}
        />
      )}
      {form.isOffsetDropped && <Notice tone="warning" message={t('offset.dropped')} />}
      {birth && (
        <>
          <ZoneBorderQuestion
            borderZones={birth.borderZones}
            value={values.place}
            onChange={(place) => changeValues({ place })}
            error={borderError}
          />
          <OffsetQuestion
            birth={birth}
            onSelect={(seconds) => changeValues({ offset: formatUtcOffset(seconds) })}
            error={isFieldVisible ? undefined : offsetBinding.error}
          />
        </>
      )}
    </>
  );
}
