import { useState, type ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import type { LocalEclipse } from '@/lib/domain/calendar/local-eclipses';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import { getEclipseName } from '@/lib/features/calendar/eclipse-text';
import { formatPlaceSpan } from '@/lib/features/calendar/place-time';

import { CalendarEntryRow } from '../observances/CalendarEntryRow';
import { EclipseFacts } from './EclipseFacts';

export function EclipseRow({ eclipse }: { eclipse: LocalEclipse }): ReactElement {
  const context = useCalendarContext();
  const { t } = context.locale;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { date, visible } = eclipse;
  const name = getEclipseName(eclipse, context.locale);
  const description = visible
    ? t(`calendar:eclipses.visibleSpan.${visible.type}`, {
        time: formatPlaceSpan(visible, date, context),
      })
    : t('calendar:eclipses.notVisible');
  return (
    <>
      <CalendarEntryRow
        kind="eclipse"
        date={date}
        name={name}
        description={description}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={name} onClose={() => setIsSheetOpen(false)}>
          <EclipseFacts eclipse={eclipse} />
        </Sheet>
      )}
    </>
  );
}
