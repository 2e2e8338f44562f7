import { useState, type ReactElement } from 'react';

import { ProfileMultiPickerSheet } from '@/components/profiles/picker/ProfileMultiPickerSheet';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import type { FamilyDate } from '@/lib/features/calendar/family/family-date';
import { setBirthdayProfiles } from '@/lib/features/calendar/family/family-repository';
import {
  describeCandidateTithis,
  getFamilyTitle,
} from '@/lib/features/calendar/family/family-text';
import type { Locale } from '@/lib/platform/i18n/locale';
import { useLocalMutation } from '@/lib/platform/query/use-local-mutation';
import { useServices } from '@/lib/platform/services/services-context';

import { openFamilyEditor } from './open-editor';

const MAX_BIRTHDAYS = 100;
const MAX_LISTED_NAMES = 4;
const OCCASION_ICONS = {
  shraddha: 'flame-outline',
  birthday: 'gift-outline',
  other: 'flower-outline',
} as const;

function describeBirthdays(birthdays: FamilyDate[], { t, formatList }: Locale): string {
  if (birthdays.length === 0) return t('familyDates:birthdays.none');
  const names = birthdays.slice(0, MAX_LISTED_NAMES).map(({ name }) => name);
  const count = birthdays.length - names.length;
  return formatList(count > 0 ? [...names, t('familyDates:birthdays.more', { count })] : names);
}

/** The selection of birthdays, and the anniversaries with their editors. */
export function FamilyRecords({ familyDates }: { familyDates: FamilyDate[] }): ReactElement {
  const { locale, reckoning } = useCalendarContext();
  const { t } = locale;
  const { createId } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selection = useLocalMutation((database, profileIds: string[], userId) =>
    setBirthdayProfiles({ database, createId }, profileIds, userId),
  );
  const birthdays = familyDates.filter(({ source }) => source === 'profile');
  const anniversaries = familyDates.filter(({ source }) => source === 'anniversary');
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Icon name="people-outline" />}
          label={t('familyDates:birthdays.title')}
          description={describeBirthdays(birthdays, locale)}
          onPress={() => setIsPickerOpen(true)}
        />
        {anniversaries.map((anniversary) => (
          <ListRow
            key={anniversary.id}
            leading={<Icon name={OCCASION_ICONS[anniversary.occasion]} />}
            label={getFamilyTitle(anniversary, locale)}
            description={describeCandidateTithis(
              anniversary.candidates,
              anniversary.reckoning ?? reckoning,
              locale,
            )}
            onPress={() => openFamilyEditor(anniversary)}
          />
        ))}
      </RowGroup>
      <Button
        icon="add-outline"
        label={t('familyDates:add')}
        onPress={() => openFamilyEditor({ source: 'anniversary', id: 'new' })}
      />
      {isPickerOpen && (
        <ProfileMultiPickerSheet
          title={t('familyDates:birthdays.title')}
          selectedIds={birthdays.map(({ id }) => id)}
          maxCount={MAX_BIRTHDAYS}
          onConfirm={(profileIds) => selection.mutate(profileIds)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
