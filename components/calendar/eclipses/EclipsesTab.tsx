import type { ReactElement } from 'react';

import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { getYearRange, splitByMonth } from '@/lib/domain/time/calendar-month';
import { useLocalEclipses } from '@/lib/features/calendar/use-local-eclipses';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { EclipseRow } from './EclipseRow';

export function EclipsesTab({ year }: { year: string }): ReactElement {
  const locale = useLocale();
  const range = getYearRange(year);
  const eclipsesQuery = useLocalEclipses(range.from, range.to);
  return (
    <QueryContent query={eclipsesQuery} skeletonHeight={360}>
      {(eclipses) =>
        splitByMonth(range).map(({ from, to }) => {
          const rows = eclipses
            .filter(({ date }) => date >= from && date <= to)
            .map((eclipse) => <EclipseRow key={eclipse.date} eclipse={eclipse} />);
          if (rows.length === 0) return null;
          return (
            <RowGroup key={from} title={locale.formatCalendarDate(from, 'monthYear')}>
              {rows}
            </RowGroup>
          );
        })
      }
    </QueryContent>
  );
}
