import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { getLunarDate } from '@/lib/domain/calendar/lunar-months';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import { describeReckoningAndYears } from '@/lib/features/calendar/lunar-date-text';
import { listLunarMonthRuns, type MonthDay } from '@/lib/features/calendar/month-days';

/** For example "Pausha · Magha from 23 Jan". */
export function LunarMonthNames({ days }: { days: MonthDay[] }): ReactElement {
  const context = useCalendarContext();
  const { t, formatCalendarDate } = context.locale;
  const names = listLunarMonthRuns(days, context)
    // A purnimanta Chaitra is two runs, because the year changes in its middle.
    .filter(({ name }, index, runs) => name !== runs[index - 1]?.name)
    .map(({ name, first }, index) =>
      index === 0
        ? name
        : t('calendar:month.from', { name, from: formatCalendarDate(first.date, 'dayMonth') }),
    );

  return (
    <Text variant="caption" className="pointer-events-none -mt-3 px-3 pb-1.5">
      {names.join(' · ')}
    </Text>
  );
}

/** What the hero does not say about `days`: another year than today's, or an adhika or kshaya month. */
export function LunarMonthNotes({
  days,
  today,
}: {
  days: MonthDay[];
  today: string;
}): ReactElement[] {
  const context = useCalendarContext();
  const { calendar, locale, reckoning } = context;
  const { t, formatCalendarDate } = locale;
  const currentMonth = getLunarDate(calendar.getDay(today).from, calendar.luminaries).month;

  const notes = listLunarMonthRuns(days, context).flatMap(
    ({ first: { month, date } }, index, runs) => {
      const previousMonth = index === 0 ? currentMonth : runs[index - 1].first.month;
      const name = describeReckoningAndYears(month, reckoning, locale);
      const from = formatCalendarDate(date, 'dayMonth');
      const yearNote = index === 0 ? name : t('calendar:month.from', { name, from });
      return [
        month.shakaYear !== previousMonth.shakaYear && yearNote,
        month.isAdhika && t('calendar:month.adhikaNote'),
        month.kshayaIndex !== null && t('calendar:month.kshayaNote'),
      ].filter((note) => note !== false);
    },
  );

  return [...new Set(notes)].map((note) => (
    <Notice key={note} icon="moon-outline" message={note} />
  ));
}
