import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { QueryContent } from '@/components/ui/QueryContent';
import { getEclipseName } from '@/lib/features/calendar/eclipse-text';
import { useLocalEclipses } from '@/lib/features/calendar/use-local-eclipses';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { EclipseFacts } from './EclipseFacts';

export function EclipsesTab({ year }: { year: string }): ReactElement {
  const locale = useLocale();
  const eclipsesQuery = useLocalEclipses(`${year}-01-01`, `${year}-12-31`);
  return (
    <QueryContent query={eclipsesQuery} skeletonHeight={360}>
      {(eclipses) =>
        eclipses.map((eclipse) => (
          <Card key={eclipse.date}>
            <EclipseFacts eclipse={eclipse} title={getEclipseName(eclipse, locale)} />
          </Card>
        ))
      }
    </QueryContent>
  );
}
