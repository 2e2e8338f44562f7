import type { ReactElement } from 'react';

import type { MonthDay } from '@/lib/features/calendar/month-days';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { EventList } from '../observances/EventList';

export function MonthEvents({ days }: { days: MonthDay[] }): ReactElement {
  const { t, formatCalendarDate } = useLocale();
  const firstDate = days[0].date;
  return (
    <EventList
      title={t('calendar:list.title', { month: formatCalendarDate(firstDate, 'month') })}
      firstDate={firstDate}
      lastDate={days[days.length - 1].date}
      observances={days.flatMap(({ observances }) => observances)}
    />
  );
}
