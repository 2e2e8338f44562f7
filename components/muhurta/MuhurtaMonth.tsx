import { useState, type ReactElement } from 'react';

import { CalendarEntryRow } from '@/components/calendar/observances/CalendarEntryRow';
import { DisclosureButton } from '@/components/ui/DisclosureButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { isAccepted, type AssessedDay } from '@/lib/domain/calendar/muhurta/assess-days';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import {
  describeLimbs,
  describeRejection,
  describeUncertainty,
  describeWindows,
} from '@/lib/features/muhurta/muhurta-text';

import { MuhurtaDaySheet, type SearchCriteria } from './MuhurtaDaySheet';

/** The accepted days of one month, then the rejected ones behind a disclosure. */
export function MuhurtaMonth({
  days,
  purpose,
  rules,
}: SearchCriteria & { days: AssessedDay[] }): ReactElement {
  const context = useCalendarContext();
  const { locale } = context;
  const [isExpanded, setIsExpanded] = useState(false);
  const [openDay, setOpenDay] = useState<AssessedDay | null>(null);
  const rejectedDays = days.filter((day) => !isAccepted(day));

  function renderDay(day: AssessedDay): ReactElement {
    return (
      <CalendarEntryRow
        key={day.date}
        kind={isAccepted(day) ? 'festival' : 'fast'}
        date={day.date}
        name={
          isAccepted(day) ? describeWindows(day, context) : describeRejection(day, rules, context)
        }
        description={describeLimbs(day, locale)}
        uncertainty={describeUncertainty(day, rules, locale)}
        onPress={() => setOpenDay(day)}
      />
    );
  }

  return (
    <>
      <RowGroup title={locale.formatCalendarDate(days[0].date, 'monthYear')}>
        {days.filter(isAccepted).map(renderDay)}
        {rejectedDays.length > 0 && (
          <DisclosureButton
            label={locale.t('muhurta:results.rejected', { count: rejectedDays.length })}
            isExpanded={isExpanded}
            onChange={setIsExpanded}
          />
        )}
        {isExpanded && rejectedDays.map(renderDay)}
      </RowGroup>
      {openDay && (
        <MuhurtaDaySheet
          day={openDay}
          purpose={purpose}
          rules={rules}
          onClose={() => setOpenDay(null)}
        />
      )}
    </>
  );
}
