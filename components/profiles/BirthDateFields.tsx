import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DatePartsField } from '@/components/pickers/DatePartsField';
import { useFieldBinding } from '@/components/pickers/field-binding';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';
import { CALENDARS, isCalendarAmbiguous } from '@/lib/domain/input/date-input';
import { getParsedValue } from '@/lib/domain/input/parse-result';
import { parseBirthDateInput } from '@/lib/features/profiles/birth-date-input';
import type { BirthForm } from '@/lib/features/profiles/use-birth-form';
import { useLocale } from '@/lib/platform/settings/use-locale';

/** The birth date, with a choice of calendar for the years in which Old Style was still in use. */
export function BirthDateFields({ form }: { form: BirthForm }): ReactElement {
  const { t } = useTranslation('profiles');
  const { formatCalendarDate } = useLocale();
  const binding = useFieldBinding(form.control, 'date');
  const { date } = form.values;
  const convertedDate = date.calendar === 'julian' && getParsedValue(parseBirthDateInput(date));
  return (
    <>
      <DatePartsField
        {...binding}
        label={t('editor.date')}
        value={date}
        onChange={(parts) => form.changeValues({ date: { ...date, ...parts } })}
      />
      {isCalendarAmbiguous(date) && (
        <View className="gap-0.5">
          <Text variant="label">{t('calendar.label')}</Text>
          <ChipGroup
            label={t('calendar.label')}
            options={CALENDARS.map((value) => ({ value, label: t(`calendar.${value}`) }))}
            value={date.calendar}
            onChange={(calendar) => form.changeValues({ date: { ...date, calendar } })}
          />
          <Text variant="caption">
            {convertedDate
              ? t('calendar.converted', { date: formatCalendarDate(convertedDate, 'long') })
              : t('calendar.hint')}
          </Text>
        </View>
      )}
    </>
  );
}
