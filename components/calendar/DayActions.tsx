import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { CalendarEvent } from '@/lib/features/calendar/export/calendar-events';

import { ExportEventButton } from './export/ExportEventButton';
import { openDay } from './open-day';

interface Props {
  date: string;
  /** Null when the day has nothing to export. */
  event: CalendarEvent | null;
  /** The path that the day's screen links back to. */
  returnPath?: string;
  onClose: () => void;
}

/** The footer of a sheet about one day. */
export function DayActions({ date, event, returnPath, onClose }: Props): ReactElement {
  const { t } = useTranslation('calendar');
  const isDayOpen = usePathname() === '/panchanga';

  function showDay(): void {
    onClose();
    openDay(date, returnPath);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {!isDayOpen && (
        <Button
          variant="secondary"
          icon="today-outline"
          label={t('why.openDay')}
          className="max-w-full grow"
          onPress={showDay}
        />
      )}
      {event && <ExportEventButton event={event} />}
    </View>
  );
}
