import { monthsInYear } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressMeter } from '@/components/ui/ProgressMeter';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import type { ObservanceGroup } from '@/lib/domain/calendar/customs';
import type { Observance } from '@/lib/domain/calendar/observances/find-observances';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import { searchObservances } from '@/lib/features/calendar/search-observances';
import { isInTradition } from '@/lib/features/calendar/select-observances';
import { useYearObservances } from '@/lib/features/calendar/use-year-observances';

import { ObservanceRow } from '../observances/ObservanceRow';

interface Props {
  year: string;
  group: ObservanceGroup;
  /** Unless it is empty, it searches every group, hidden ones too. */
  query: string;
}

export function YearList({ year, group, query }: Props): ReactElement {
  const context = useCalendarContext();
  const { t, formatCalendarDate } = context.locale;
  const yearQuery = useYearObservances(year);

  function selectObservances(observances: Observance[]): Observance[] {
    const candidates = observances.filter((observance) => isInTradition(observance, context));
    return query === ''
      ? candidates.filter((observance) => observance.group === group)
      : searchObservances(candidates, query, context);
  }

  function renderMonth(observances: Observance[]): ReactElement {
    const title = formatCalendarDate(observances[0].date, 'monthYear');
    return (
      <RowGroup key={title} title={title}>
        {observances.map((observance) => (
          <ObservanceRow key={`${observance.id}/${observance.date}`} observance={observance} />
        ))}
      </RowGroup>
    );
  }

  function renderYear({ pages }: { pages: Observance[][] }): ReactElement {
    const months = pages.map(selectObservances).filter((observances) => observances.length > 0);
    const isComplete = pages.length === monthsInYear;
    if (isComplete && months.length === 0) {
      return (
        <EmptyState
          icon="search-outline"
          title={t('calendar:list.noMatchTitle', { year })}
          message={t('calendar:list.noMatchMessage')}
        />
      );
    }
    return (
      <>
        {months.map(renderMonth)}
        {!isComplete && (
          <ProgressMeter
            label={t('calendar:list.progress')}
            fraction={pages.length / monthsInYear}
          />
        )}
      </>
    );
  }

  return (
    <QueryContent query={yearQuery} skeletonHeight={360}>
      {renderYear}
    </QueryContent>
  );
}
