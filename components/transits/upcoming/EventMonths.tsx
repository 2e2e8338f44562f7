import { memo, type ReactElement } from 'react';

import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import type { SkyEvent } from '@/lib/astrology';
import type { ProfileChart } from '@/lib/chart/types';
import { formatDeviceTime } from '@/lib/i18n/format-date';
import { containsInstant, type TimeSpan } from '@/lib/timeline/time-span';
import { getCalendarMonth } from '@/lib/transits/upcoming-events';
import { useMonthEvents } from '@/lib/transits/use-month-events';

import { SkyEventRow } from './SkyEventRow';

interface Props {
  range: TimeSpan;
  includesMoon: boolean;
  profileChart: ProfileChart | null;
}

/**
 * The events of the first month of `range`, followed recursively by the rest once that month has
 * loaded. So one task never searches or renders more than a month of new events.
 */
export const EventMonths = memo(function EventMonths(props: Props): ReactElement {
  const { range, includesMoon, profileChart } = props;
  const month = getCalendarMonth(range.from);
  const eventsQuery = useMonthEvents(month, includesMoon);

  function renderMonth(monthEvents: SkyEvent[]): ReactElement | null {
    const events = monthEvents.filter(({ instant }) => containsInstant(range, instant));
    if (events.length === 0) return null;
    return (
      <RowGroup title={formatDeviceTime(month.from, 'monthYear')}>
        {events.map((event) => (
          <SkyEventRow
            key={`${event.body}-${event.instant.getTime()}`}
            event={event}
            profileChart={profileChart}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <QueryContent query={eventsQuery}>
      {(monthEvents) => (
        <>
          {renderMonth(monthEvents)}
          {month.to < range.to && <EventMonths {...props} range={{ ...range, from: month.to }} />}
        </>
      )}
    </QueryContent>
  );
});
