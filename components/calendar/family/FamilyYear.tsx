import type { ReactElement } from 'react';

import { FoldedRowGroup } from '@/components/ui/FoldedRowGroup';
import { Notice } from '@/components/ui/Notice';
import { ProgressMeter } from '@/components/ui/ProgressMeter';
import { QueryContent } from '@/components/ui/QueryContent';
import { Text } from '@/components/ui/Text';
import { getYearRange, splitByMonth } from '@/lib/domain/time/calendar-month';
import { clampToSupportedDate } from '@/lib/domain/time/supported-dates';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import type { FamilyDate } from '@/lib/features/calendar/family/family-date';
import { listFamilyDays, type FamilyDay } from '@/lib/features/calendar/family/family-days';
import { getPlaceName } from '@/lib/features/panchanga/place-almanac';
import { useDateSelection } from '@/lib/features/pickers/use-date-selection';
import { useCurrentMinute } from '@/lib/platform/clock/use-current-minute';
import { useSlicedQuery } from '@/lib/platform/query/use-sliced-query';

import { PeriodBar } from '../PeriodBar';
import { FamilyDayRow } from './FamilyDayRow';

const INITIAL_DAYS_PER_MONTH = 5;

function FamilyMonth({ days }: { days: FamilyDay[] }): ReactElement {
  const { t, formatCalendarDate } = useCalendarContext().locale;
  const [{ date }] = days;

  return (
    <FoldedRowGroup
      title={formatCalendarDate(date, 'monthYear')}
      initialRowCount={INITIAL_DAYS_PER_MONTH}
      moreLabel={t('familyDates:moreInMonth', { month: formatCalendarDate(date, 'month') })}
    >
      {days.map((day) => (
        <FamilyDayRow key={day.key} familyDay={day} />
      ))}
    </FoldedRowGroup>
  );
}

export function FamilyYear({ familyDates }: { familyDates: FamilyDate[] }): ReactElement {
  const { calendar, place, locale } = useCalendarContext();
  const { t } = locale;
  const today = clampToSupportedDate(calendar.getCivilDate(useCurrentMinute()));
  const { date, selectDate } = useDateSelection(today);
  const year = date.slice(0, 4);
  const slices = splitByMonth(getYearRange(year));
  const query = useSlicedQuery({
    // The key is hashed on every render, which is far quicker for a string than for its objects.
    key: ['family-days', calendar.place, year, JSON.stringify(familyDates)],
    slices,
    computeSlice: (range) => listFamilyDays(familyDates, range, calendar),
  });

  function renderYear({ pages }: { pages: FamilyDay[][] }): ReactElement {
    const months = pages.filter((days) => days.length > 0);
    const isComplete = pages.length === slices.length;
    if (isComplete && months.length === 0)
      return <Notice message={t('familyDates:emptyYear', { year })} />;
    return (
      <>
        {months.map((days) => (
          <FamilyMonth key={days[0].date} days={days} />
        ))}
        {isComplete ? (
          <Text variant="caption">
            {t('calendar:place.calculatedFor', { place: getPlaceName(place, locale) })}
          </Text>
        ) : (
          <ProgressMeter
            label={t('calendar:list.progress')}
            fraction={pages.length / slices.length}
          />
        )}
      </>
    );
  }

  return (
    <>
      <PeriodBar
        unit="year"
        className="rounded-card border border-border bg-card"
        date={date}
        today={today}
        onSelect={selectDate}
      />
      <QueryContent query={query} skeletonHeight={160}>
        {renderYear}
      </QueryContent>
    </>
  );
}
