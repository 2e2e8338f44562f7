import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/components/ui/use-font-scale';
import type { LocalEclipse } from '@/lib/domain/calendar/local-eclipses';
import { addCalendarDays, getWeekday } from '@/lib/domain/time/calendar-date';
import type { FamilyDay } from '@/lib/features/calendar/family/family-days';
import type { MonthDay } from '@/lib/features/calendar/month-days';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { MIN_SCREEN_WIDTHS } from '@/lib/platform/theme/tokens';

import { DayCell, MAX_CELL_FONT_SCALE } from './DayCell';

interface Props {
  days: MonthDay[];
  /** Undefined while they load. */
  eclipses?: LocalEclipse[];
  familyDays: FamilyDay[];
  today: string;
}

/** The dates of every week that overlaps the range. Weeks start on Monday. */
function listWeeks(firstDate: string, lastDate: string): string[][] {
  const weeks: string[][] = [];
  let monday = addCalendarDays(firstDate, -((getWeekday(firstDate) + 6) % daysInWeek));
  for (; monday <= lastDate; monday = addCalendarDays(monday, daysInWeek)) {
    weeks.push(Array.from({ length: daysInWeek }, (_, index) => addCalendarDays(monday, index)));
  }
  return weeks;
}

export function MonthGrid({ days, eclipses, familyDays, today }: Props): ReactElement {
  const { formatCalendarDate } = useLocale();
  const hasNames = useWindowDimensions().width / useFontScale() >= MIN_SCREEN_WIDTHS.md;
  const weeks = listWeeks(days[0].date, days[days.length - 1].date);

  // Keys are positions, so that a change of month updates the cells instead of replacing them.
  function renderCell(date: string, column: number): ReactElement {
    const day = days.find((candidate) => candidate.date === date);
    return (
      <View key={column} className="flex-1">
        {day && (
          <DayCell
            day={day}
            eclipse={eclipses?.find((eclipse) => eclipse.date === date)}
            familyDays={familyDays}
            isToday={date === today}
            hasNames={hasNames}
          />
        )}
      </View>
    );
  }

  return (
    <View>
      <View aria-hidden className="flex-row border-t border-border bg-fill pb-1 pt-1.5">
        {weeks[0].map((date, column) => (
          <Text
            key={column}
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            className="flex-1 text-center font-strong text-[12px] leading-[17px] text-muted"
          >
            {formatCalendarDate(date, 'shortWeekday')}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} className="flex-row border-t border-border">
          {week.map(renderCell)}
        </View>
      ))}
    </View>
  );
}
