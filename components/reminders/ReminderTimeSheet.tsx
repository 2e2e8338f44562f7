import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import {
  getDayPeriodStart,
  HOURS_PER_DAY_PERIOD,
  listHourOptions,
  listMinuteOptions,
  parseReminderTime,
  serializeReminderTime,
  type ClockFormat,
} from '@/lib/features/reminders/reminder-time';
import { updateSettings } from '@/lib/platform/settings/settings-store';

import { TimePartPicker } from './TimePartPicker';

interface Props {
  initialTime: string;
  clockFormat: ClockFormat;
  onClose: () => void;
}

export function ReminderTimeSheet({ initialTime, clockFormat, onClose }: Props): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const initialParts = parseReminderTime(initialTime);
  const [hour, setHour] = useState(initialParts.hour);
  const [minute, setMinute] = useState(initialParts.minute);

  function saveTime(): void {
    void updateSettings({ reminderTime: serializeReminderTime({ hour, minute }) });
    onClose();
  }

  return (
    <ConfirmSheet
      title={t('reminders.time')}
      confirmLabel={t('common:actions.save')}
      isContentDraggable={false}
      onConfirm={saveTime}
      onCancel={onClose}
    >
      <View className="flex-row gap-3">
        <TimePartPicker
          label={t('reminders.hour')}
          options={listHourOptions(clockFormat, hour)}
          value={hour}
          onChange={setHour}
        />
        <TimePartPicker
          label={t('reminders.minute')}
          options={listMinuteOptions()}
          value={minute}
          onChange={setMinute}
        />
      </View>
      {clockFormat === '12-hour' && (
        <View className="items-center">
          <ChipGroup
            label={t('reminders.dayPeriod')}
            options={[
              { value: 0, label: t('reminders.am') },
              { value: HOURS_PER_DAY_PERIOD, label: t('reminders.pm') },
            ]}
            value={getDayPeriodStart(hour)}
            onChange={(startHour) => setHour(startHour + (hour % HOURS_PER_DAY_PERIOD))}
          />
        </View>
      )}
    </ConfirmSheet>
  );
}
