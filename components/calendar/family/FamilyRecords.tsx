import { useState, type ReactElement } from 'react';

import { ProfileMultiPickerSheet } from '@/components/profiles/picker/ProfileMultiPickerSheet';
import { Button } from '@/components/ui/Button';
import { FoldedRowGroup } from '@/components/ui/FoldedRowGroup';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import type { FamilyDate } from '@/lib/features/calendar/family/family-date';
import { setBirthdayProfiles } from '@/lib/features/calendar/family/family-repository';
import type { Locale } from '@/lib/platform/i18n/locale';
import { useLocalMutation } from '@/lib/platform/query/use-local-mutation';
import { useServices } from '@/lib/platform/services/services-context';

import { AnniversaryRow } from './AnniversaryRow';
import { openFamilyEditor } from './open-editor';

const MAX_BIRTHDAYS = 100;
const MAX_LISTED_NAMES = 4;
const INITIAL_ROW_COUNT = 8;

function describeBirthdays(birthdays: FamilyDate[], { t, formatList }: Locale): string {
  if (birthdays.length === 0) return t('familyDates:birthdays.none');
  const names = birthdays.slice(0, MAX_LISTED_NAMES).map(({ name }) => name);
  const count = birthdays.length - names.length;
  return formatList(count > 0 ? [...names, t('familyDates:birthdays.more', { count })] : names);
}

/** The selection of birthdays, and the anniversaries with their editors. */
export function FamilyRecords({ familyDates }: { familyDates: FamilyDate[] }): ReactElement {
  const { locale } = useCalendarContext();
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
      <FoldedRowGroup
        initialRowCount={INITIAL_ROW_COUNT}
        moreLabel={t('familyDates:moreAnniversaries')}
      >
        <ListRow
          leading={<Icon name="people-outline" />}
          label={t('familyDates:birthdays.title')}
          description={describeBirthdays(birthdays, locale)}
          onPress={() => setIsPickerOpen(true)}
        />
        {anniversaries.map((anniversary) => (
          <AnniversaryRow key={anniversary.id} anniversary={anniversary} />
        ))}
      </FoldedRowGroup>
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
