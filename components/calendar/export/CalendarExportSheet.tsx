import { monthsInYear } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';

import { ChipField } from '@/components/ui/ChipField';
import { DisclosureButton } from '@/components/ui/DisclosureButton';
import { ProgressMeter } from '@/components/ui/ProgressMeter';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { OPTIONAL_GROUPS } from '@/lib/domain/calendar/customs';
import { getYearRange, splitByMonth } from '@/lib/domain/time/calendar-month';
import { getComingMonths, isSupportedDate } from '@/lib/domain/time/supported-dates';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import { listCalendarEvents } from '@/lib/features/calendar/export/calendar-events';
import { useFamilyDates } from '@/lib/features/calendar/family/use-family-dates';
import { useSlicedQuery } from '@/lib/platform/query/use-sliced-query';

import { EventFileSheet } from './EventFileSheet';

const EVENT_KINDS = ['family', 'festival', ...OPTIONAL_GROUPS] as const;
type EventKind = (typeof EVENT_KINDS)[number];

interface Props {
  /** The year (`YYYY`) that the calendar shows. */
  year: string;
  today: string;
  onClose: () => void;
}

export function CalendarExportSheet({ year, today, onClose }: Props): ReactElement {
  const context = useCalendarContext();
  const { place, locale, reckoning, tradition, visibleGroups } = context;
  const { t } = locale;
  const familyDates = useFamilyDates().data ?? [];
  const [kinds, setKinds] = useState<EventKind[]>(['family', 'festival', ...visibleGroups]);
  const [areKindsExpanded, setAreKindsExpanded] = useState(false);
  const offeredKinds = EVENT_KINDS.filter((kind) => kind !== 'family' || familyDates.length > 0);
  const [period, setPeriod] = useState(today.startsWith(year) ? 'coming' : year);
  const years = [year, String(Number(year) + 1)].filter((value) =>
    isSupportedDate(getYearRange(value).from),
  );
  const range = period === 'coming' ? getComingMonths(today, monthsInYear) : getYearRange(period);
  const selection = {
    groups: kinds.filter((kind) => kind !== 'family'),
    familyDates: kinds.includes('family') ? familyDates : [],
  };
  const slices = splitByMonth(range);
  const query = useSlicedQuery({
    key: ['calendar-events', range, selection, place, reckoning, tradition, locale.language],
    slices,
    computeSlice: (slice) => listCalendarEvents(slice, selection, context),
  });
  const pages = query.data?.pages ?? [];
  const isComplete = pages.length === slices.length;
  const progress = !isComplete && (
    <ProgressMeter label={t('calendar:list.progress')} fraction={pages.length / slices.length} />
  );

  function getKindName(kind: EventKind): string {
    return kind === 'family' || kind === 'festival'
      ? t(`calendarExport:kinds.${kind}`)
      : t(`calendar:groups.${kind}`);
  }

  return (
    <EventFileSheet
      subject={t('calendarExport:fileName', { ...range })}
      events={isComplete ? pages.flat() : []}
      status={query.isError ? <QueryContent query={query}>{() => null}</QueryContent> : progress}
      onClose={onClose}
    >
      <ChipField
        label={t('calendarExport:period')}
        options={[
          { value: 'coming', label: t('calendarExport:comingYear') },
          ...years.map((value) => ({ value, label: value })),
        ]}
        value={period}
        onChange={setPeriod}
      />
      <RowGroup>
        <DisclosureButton
          label={t('calendarExport:included')}
          description={locale.formatList(
            offeredKinds.filter((kind) => kinds.includes(kind)).map(getKindName),
          )}
          isExpanded={areKindsExpanded}
          onChange={setAreKindsExpanded}
        />
        {areKindsExpanded &&
          offeredKinds.map((kind) => (
            <SwitchRow
              key={kind}
              label={getKindName(kind)}
              value={kinds.includes(kind)}
              onChange={(isIncluded) =>
                setKinds(isIncluded ? [...kinds, kind] : kinds.filter((other) => other !== kind))
              }
            />
          ))}
      </RowGroup>
    </EventFileSheet>
  );
}
