import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventList } from '@/components/calendar/observances/EventList';
import { Notice } from '@/components/ui/Notice';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import { listDayObservances } from '@/lib/features/calendar/select-observances';
import { computePlaceAlmanac } from '@/lib/features/panchanga/place-almanac';
import { useCalculationOptions } from '@/lib/platform/settings/settings-store';

import { AlmanacSummary } from './AlmanacSummary';
import { BeforeSunriseNotice } from './BeforeSunriseNotice';
import { DayDivisions } from './DayDivisions';
import { LimbTimeline } from './LimbTimeline';
import { MoonStrengthCard } from './MoonStrengthCard';
import { NamedHoursCard } from './NamedHoursCard';

export function AlmanacDay({ date, now }: { date: string; now: Date }): ReactElement {
  const { t } = useTranslation('panchanga');
  const context = useCalendarContext();
  const { calendar, place, zones, locale } = context;
  const options = useCalculationOptions();
  const almanac = computePlaceAlmanac(date, place, zones, locale, options);
  const observances = listDayObservances(date, context);
  if (!almanac) return <Notice message={t('skippedDate')} />;

  const day = calendar.getDay(date);
  const isToday = date === calendar.getCivilDate(now);
  return (
    <TwoColumns
      start={
        <>
          {day.isPolar && <Notice message={t(`polar.${almanac.polar ?? 'noSunset'}`)} />}
          {isToday && now < day.from && <BeforeSunriseNotice day={day} now={now} />}
          <AlmanacSummary date={date} almanac={almanac} />
          <EventList firstDate={date} lastDate={date} observances={observances} />
          <LimbTimeline almanac={almanac} now={now} />
        </>
      }
      end={
        <>
          {!day.isPolar && <NamedHoursCard day={day} now={now} />}
          {!day.isPolar && <DayDivisions day={day} now={now} />}
          <MoonStrengthCard almanac={almanac} />
        </>
      }
    />
  );
}
