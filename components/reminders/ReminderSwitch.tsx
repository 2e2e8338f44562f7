import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { RowDetail } from '@/components/settings/RowDetail';
import { StaticRow } from '@/components/settings/StaticRow';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { enableReminders } from '@/lib/features/reminders/reminder-schedule';
import { useServices } from '@/lib/platform/services/services-context';
import { updateSettings, useSettings } from '@/lib/platform/settings/settings-store';

export function ReminderSwitch(): ReactElement {
  const { t } = useTranslation('settings');
  const { reminders } = useServices();
  const remindersOn = useSettings((settings) => settings.remindersOn);
  const failure = useSettings((settings) => settings.reminderFailure);
  const enabling = useMutation({ mutationFn: () => enableReminders(reminders) });

  function toggleReminders(isOn: boolean): void {
    if (isOn) enabling.mutate();
    else void updateSettings({ remindersOn: false });
  }

  if (!reminders.isSupported) {
    return (
      <StaticRow
        icon="notifications-off-outline"
        label={t('reminders.label')}
        description={t('reminders.unsupported')}
      />
    );
  }

  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        label={t('reminders.label')}
        description={t('reminders.description')}
        value={remindersOn || enabling.isPending}
        onChange={toggleReminders}
      />
      {failure && !remindersOn && (
        <RowDetail>
          <Notice tone="warning" message={t(`reminders.failures.${failure}`)}>
            <View className="flex-row flex-wrap-reverse gap-x-2">
              <Button
                variant="plain"
                className="grow"
                label={t('reminders.dismiss')}
                onPress={() => updateSettings({ reminderFailure: null })}
              />
              {failure === 'permission' && (
                <Button
                  variant="secondary"
                  className="max-w-full grow"
                  label={t('reminders.openSystemSettings')}
                  onPress={() => Linking.openSettings()}
                />
              )}
            </View>
          </Notice>
        </RowDetail>
      )}
    </>
  );
}
