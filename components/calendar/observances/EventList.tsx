import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import type { Observance } from '@/lib/domain/calendar/observances/find-observances';
import { useFamilyDays } from '@/lib/features/calendar/family/use-family-dates';
import { useLocalEclipses } from '@/lib/features/calendar/use-local-eclipses';

import { EclipseRow } from '../eclipses/EclipseRow';
import { FamilyDayRow } from '../family/FamilyDayRow';
import { ObservanceRow } from './ObservanceRow';

interface Props {
  title?: string;
  firstDate: string;
  lastDate: string;
  observances: Observance[];
}

/** `observances` with the family days and eclipses of the same dates. Renders nothing without any. */
export function EventList({ title, firstDate, lastDate, observances }: Props): ReactElement | null {
  const eclipses = useLocalEclipses(firstDate, lastDate).data ?? [];
  const familyDays = useFamilyDays(firstDate, lastDate);
  const events = [
    ...familyDays.map((familyDay) => ({
      date: familyDay.date,
      row: <FamilyDayRow key={familyDay.key} familyDay={familyDay} />,
    })),
    ...observances.map((observance) => ({
      date: observance.date,
      row: <ObservanceRow key={`${observance.id}/${observance.date}`} observance={observance} />,
    })),
    ...eclipses.map((eclipse) => ({
      date: eclipse.date,
      row: <EclipseRow key={eclipse.date} eclipse={eclipse} />,
    })),
  ].sort((left, right) => Date.parse(left.date) - Date.parse(right.date));
  if (events.length === 0) return null;
  return <RowGroup title={title}>{events.map(({ row }) => row)}</RowGroup>;
}
