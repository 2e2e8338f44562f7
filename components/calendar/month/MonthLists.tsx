import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import { describeReckoningAndYears } from '@/lib/features/calendar/lunar-date-text';
import {
  listLunarMonthRuns,
  type LunarMonthRun,
  type MonthDay,
} from '@/lib/features/calendar/month-days';

import { EventList } from '../observances/EventList';

/** The observances of `days`, and the lunar months that they span. */
export function MonthLists({ days }: { days: MonthDay[] }): ReactElement {
  const context = useCalendarContext();
  const { locale, reckoning } = context;
  const { t, formatCalendarDate } = locale;
  const firstDate = days[0].date;
  const lastDate = days[days.length - 1].date;

  function describeRun({ name, first, last }: LunarMonthRun): string {
    const values = {
      month: name,
      from: formatCalendarDate(first.date, 'dayMonth'),
      to: formatCalendarDate(last.date, 'dayMonth'),
    };
    if (first.date === firstDate)
      return last.date === lastDate ? name : t('calendar:month.until', values);
    return t(last.date === lastDate ? 'calendar:month.from' : 'calendar:month.between', values);
  }

  return (
    <>
      <EventList
        title={t('calendar:list.title', { month: formatCalendarDate(firstDate, 'month') })}
        firstDate={firstDate}
        lastDate={lastDate}
        observances={days.flatMap(({ observances }) => observances)}
      />
      <RowGroup title={t('calendar:month.listTitle')}>
        {listLunarMonthRuns(days, context).map((run, index, runs) => {
          const { month, date } = run.first;
          const isFirstOfYear = month.shakaYear !== runs[index - 1]?.first.month.shakaYear;
          return (
            <View key={date} accessible className="px-4 py-2.5">
              <Text variant="label">{describeRun(run)}</Text>
              {isFirstOfYear && (
                <Text variant="caption">{describeReckoningAndYears(month, reckoning, locale)}</Text>
              )}
              {month.isAdhika && <Text className="pt-1">{t('calendar:month.adhikaNote')}</Text>}
              {month.kshayaIndex !== null && (
                <Text className="pt-1">{t('calendar:month.kshayaNote')}</Text>
              )}
            </View>
          );
        })}
      </RowGroup>
    </>
  );
}
