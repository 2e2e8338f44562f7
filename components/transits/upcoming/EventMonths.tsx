import type { ReactElement } from 'react';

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

function EventMonth({
  monthEvents,
  range,
  profileChart,
}: Omit<Props, 'includesMoon'> & { monthEvents: UpcomingEvent[] }): ReactElement | null {
  const { formatDeviceTime } = useLocale();
  const events = monthEvents.filter(({ instant }) => containsInstant(range, instant));
  if (events.length === 0) return null;

  return (
    <RowGroup title={formatDeviceTime(range.from, 'monthYear')}>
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

/**
 * The events of the first month of `range`, followed recursively by the rest once that month has
 * loaded. So one task never searches or renders more than a month of new events.
 */
export function EventMonths({ range, includesMoon, profileChart }: Props): ReactElement {
  const month = getCalendarMonth(range.from);
  const eventsQuery = useMonthEvents(month, includesMoon);
  const laterMonths = month.to < range.to && (
    <EventMonths
      range={{ from: month.to, to: range.to }}
      includesMoon={includesMoon}
      profileChart={profileChart}
    />
  );

  return (
    <QueryContent query={eventsQuery}>
      {(events) => (
        <>
          <EventMonth monthEvents={events} range={range} profileChart={profileChart} />
          {laterMonths}
        </>
      )}
    </QueryContent>
  );
}
