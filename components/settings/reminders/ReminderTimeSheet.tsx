import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ClockTimeField } from '@/components/pickers/ClockTimeField';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { reminderTimeFormSchema } from '@/lib/reminders/reminder-time-schema';
import { updateSettings } from '@/lib/settings/settings-store';

const SUGGESTED_TIMES = ['06:00', '08:00', '18:00', '21:00'];

interface Props {
  initialTime: string;
  onClose: () => void;
}

export function ReminderTimeSheet({ initialTime, onClose }: Props): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reminderTimeFormSchema),
    defaultValues: { reminderTime: initialTime },
  });
  const { field, fieldState } = useController({ control, name: 'reminderTime' });
  const submitTime = handleSubmit(({ reminderTime }) => {
    void updateSettings({ reminderTime });
    onClose();
  });

  return (
    <ConfirmSheet
      title={t('reminders.time')}
      confirmLabel={t('common:actions.save')}
      onConfirm={submitTime}
      onCancel={onClose}
    >
      <ClockTimeField
        selectTextOnFocus
        label={t('reminders.timeField')}
        value={field.value}
        error={fieldState.error?.message}
        returnKeyType="done"
        onChangeText={field.onChange}
        onSubmitEditing={submitTime}
      />
      <ChipGroup
        label={t('reminders.suggestedTimes')}
        options={SUGGESTED_TIMES.map((time) => ({ value: time, label: time }))}
        value={field.value}
        onChange={field.onChange}
      />
    </ConfirmSheet>
  );
}
