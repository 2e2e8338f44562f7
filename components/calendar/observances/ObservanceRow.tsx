import { useState, type ReactElement } from 'react';

import type { Observance } from '@/lib/domain/calendar/observances/find-observances';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import {
  describeObservanceHour,
  describeOtherDay,
  getObservanceName,
} from '@/lib/features/calendar/observance-text';

import { CalendarEntryRow } from './CalendarEntryRow';
import { ObservanceSheet } from './ObservanceSheet';

export function ObservanceRow({ observance }: { observance: Observance }): ReactElement {
  const context = useCalendarContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <CalendarEntryRow
        kind={observance.group === 'festival' ? 'festival' : 'fast'}
        date={observance.date}
        name={getObservanceName(observance, context)}
        description={describeObservanceHour(observance, context)}
        caveat={describeOtherDay(observance, context.locale)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ObservanceSheet observance={observance} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
