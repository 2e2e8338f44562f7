import { useState, type ReactElement } from 'react';

import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import type { FamilyDay } from '@/lib/features/calendar/family/family-days';
import { describeCondition, getFamilyTitle } from '@/lib/features/calendar/family/family-text';
import { describeObservanceHour, describeOtherDay } from '@/lib/features/calendar/observance-text';

import { CalendarEntryRow } from '../observances/CalendarEntryRow';
import { FamilyDaySheet } from './FamilyDaySheet';

export function FamilyDayRow({ familyDay }: { familyDay: FamilyDay }): ReactElement {
  const context = useCalendarContext();
  const { locale } = context;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <CalendarEntryRow
        kind="family"
        date={familyDay.date}
        name={getFamilyTitle(familyDay.familyDate, locale)}
        description={describeObservanceHour(familyDay, context)}
        caveat={describeCondition(familyDay, locale) ?? describeOtherDay(familyDay, locale)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FamilyDaySheet familyDay={familyDay} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
