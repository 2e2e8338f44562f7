import { useCalendars } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { formatReminderTime } from '@/lib/features/reminders/reminder-time';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ReminderTimeSheet } from './ReminderTimeSheet';

export function ReminderTimeRow(): ReactElement {
  const { t } = useTranslation('settings');
  const locale = useLocale();
  const time = useSettings((settings) => settings.reminderTime);
  const [{ uses24hourClock }] = useCalendars();
  const clockFormat = uses24hourClock ? '24-hour' : '12-hour';
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="time-outline"
        label={t('reminders.time')}
        description={t('reminders.timeDescription', {
          time: formatReminderTime(time, clockFormat, locale),
        })}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ReminderTimeSheet
          initialTime={time}
          clockFormat={clockFormat}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
