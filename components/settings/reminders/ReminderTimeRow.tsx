import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useSettings } from '@/lib/settings/settings-store';

import { ReminderTimeSheet } from './ReminderTimeSheet';

export function ReminderTimeRow(): ReactElement {
  const { t } = useTranslation('settings');
  const time = useSettings((settings) => settings.reminderTime);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="time-outline"
        label={t('reminders.time')}
        description={t('reminders.timeDescription', { time })}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <ReminderTimeSheet initialTime={time} onClose={() => setIsEditing(false)} />}
    </>
  );
}
