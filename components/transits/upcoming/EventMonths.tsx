import { memo, type ReactElement } from 'react';

import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { containsInstant, type TimeSpan } from '@/lib/domain/time/time-span';
import type { ProfileChart } from '@/lib/features/chart/types';
import { getCalendarMonth } from '@/lib/features/transits/upcoming-events';
import { useMonthEvents, type UpcomingEvent } from '@/lib/features/transits/use-month-events';
import { useLocale } from '@/lib/platform/settings/use-locale';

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
  const { formatDeviceTime } = useLocale();
  const { range, includesMoon, profileChart } = props;
  const month = getCalendarMonth(range.from);
  const eventsQuery = useMonthEvents(month, includesMoon);

  function renderMonth(monthEvents: UpcomingEvent[]): ReactElement | null {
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
