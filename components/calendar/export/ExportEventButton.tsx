import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { CalendarEvent } from '@/lib/features/calendar/export/calendar-events';

import { EventFileSheet } from './EventFileSheet';

export function ExportEventButton({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation('calendarExport');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('open')}
        className="grow"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <EventFileSheet subject={event.title} events={[event]} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
