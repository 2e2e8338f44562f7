import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFieldBinding } from '@/components/pickers/field-binding';
import { ZoneBorderQuestion } from '@/components/pickers/ZoneBorderQuestion';
import { changeZone } from '@/lib/features/pickers/place-changes';
import { AUTOMATIC_ZONE } from '@/lib/features/pickers/place-input';
import type { BirthForm } from '@/lib/features/profiles/use-birth-form';

import { OffsetQuestion } from './OffsetQuestion';

/** The zone and offset questions that the birth raises, if any. Each accepts "Not sure". */
export function OffsetQuestions({ form }: { form: BirthForm }): ReactElement | null {
  const { t } = useTranslation('profiles');
  const { values, birth, changeValues, answerOffset } = form;
  const zoneError = useFieldBinding(form.control, 'place.zoneSource').error;
  const offsetError = useFieldBinding(form.control, 'offset.isUnsure').error;
  if (!birth) return null;

  const isUnsure = Boolean(birth.fields.possibleOffsetsSec);
  const unsureOption = {
    label: t('offset.unsure.label'),
    description: t('offset.unsure.description'),
    onPress: () => answerOffset({ isUnsure: true }),
  };
  return (
    <>
      <ZoneBorderQuestion
        borderZones={birth.borderZones}
        value={values.place}
        onChange={(place) => changeValues({ place, offset: { ...values.offset, isUnsure: false } })}
        unsureOption={{
          ...unsureOption,
          isChecked: isUnsure && birth.isZoneUndecided,
          onPress: () => answerOffset({ isUnsure: true }, changeZone(values.place, AUTOMATIC_ZONE)),
        }}
        error={zoneError}
      />
      <OffsetQuestion
        birth={birth}
        onSelect={(text) => answerOffset({ text })}
        unsureOption={{ ...unsureOption, isChecked: isUnsure }}
        error={offsetError}
      />
    </>
  );
}
