import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChipField } from '@/components/ui/ChipField';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { CalendarEvent } from '@/lib/features/calendar/export/calendar-events';
import { useShareEvents } from '@/lib/features/calendar/export/use-share-events';
import { CALENDAR_ALARMS } from '@/lib/platform/settings/choices';
import { useChoice } from '@/lib/platform/settings/use-choice';

interface Props extends PropsWithChildren {
  /** Names the file. */
  subject: string;
  events: CalendarEvent[];
  /** Shown above the button. */
  status?: ReactNode;
  onClose: () => void;
}

/** Asks for the alarm and shares `events` as an .ics file. `children` select the events. */
export function EventFileSheet({
  subject,
  events,
  status,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('calendarExport');
  const [alarm, setAlarm] = useChoice('calendarAlarm');
  const sharing = useShareEvents(subject);
  const footer = (
    <>
      {status}
      {sharing.isError && <Notice tone="danger" message={t('failed')} />}
      <Button
        icon="share-outline"
        label={t('submit', { count: events.length })}
        disabled={events.length === 0}
        isBusy={sharing.isPending}
        onPress={() => sharing.mutate(events)}
      />
    </>
  );
  return (
    <Sheet title={t('title')} onClose={onClose} footer={footer}>
      <Text variant="muted">{t('introduction')}</Text>
      <ChipField
        label={t('alarm')}
        options={CALENDAR_ALARMS.map((value) => ({ value, label: t(`alarms.${value}`) }))}
        value={alarm}
        onChange={setAlarm}
      />
      {children}
    </Sheet>
  );
}
