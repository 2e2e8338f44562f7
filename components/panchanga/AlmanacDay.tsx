import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { getVaraAt } from '@/lib/domain/astrology';
import { addCalendarDays } from '@/lib/domain/time/calendar-date';
import { getLimbName } from '@/lib/features/panchanga/limb-names';
import { computePlaceAlmanac, getPlaceDate } from '@/lib/features/panchanga/place-almanac';
import type { StoredPlace } from '@/lib/features/pickers/place-input';
import type { Zones } from '@/lib/features/pickers/use-zones';
import { useCalculationOptions } from '@/lib/platform/settings/settings-store';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { AlmanacSummary } from './AlmanacSummary';
import { DayStrip } from './DayStrip';
import { LimbPeriodList } from './LimbPeriodList';
import { RunningLimbs } from './RunningLimbs';

interface Props {
  date: string;
  now: Date;
  place: StoredPlace;
  zones: Zones;
}

export function AlmanacDay({ date, now, place, zones }: Props): ReactElement {
  const { t } = useTranslation('panchanga');
  const locale = useLocale();
  const options = useCalculationOptions();
  const almanac = useMemo(
    () => computePlaceAlmanac(date, place, zones, locale, options),
    [date, place, zones, options, locale],
  );
  const isToday = date === getPlaceDate(now, place, zones);
  const isBeforeSunrise = isToday && almanac !== null && now < almanac.start;
  const runningAlmanac = useMemo(
    () =>
      isBeforeSunrise
        ? computePlaceAlmanac(addCalendarDays(date, -1), place, zones, locale, options)
        : almanac,
    [isBeforeSunrise, almanac, date, place, zones, options, locale],
  );
  if (!almanac) return <Notice message={t('skippedDate')} />;

  const runningVara = getLimbName('vara', getVaraAt(now, almanac), locale);
  return (
    <TwoColumns
      start={
        <>
          {almanac.polar && <Notice message={t(`polar.${almanac.polar}`)} />}
          {isBeforeSunrise && (
            <Notice
              icon="moon-outline"
              message={t('beforeStart', {
                vara: runningVara,
                time: almanac.formatTime(almanac.start),
              })}
            />
          )}
          <AlmanacSummary almanac={almanac} now={isToday ? now : null}>
            {isToday && runningAlmanac && (
              <RunningLimbs
                now={now}
                runningAlmanac={runningAlmanac}
                formatTime={almanac.formatTime}
              />
            )}
          </AlmanacSummary>
          <DayStrip almanac={almanac} now={now} />
        </>
      }
      end={<LimbPeriodList almanac={almanac} />}
    />
  );
}
