import { hashKey } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Announcement } from '@/components/ui/Announcement';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressMeter } from '@/components/ui/ProgressMeter';
import { QueryContent } from '@/components/ui/QueryContent';
import { Text } from '@/components/ui/Text';
import { DEFAULT_CALCULATION_OPTIONS } from '@/lib/domain/astrology/calculation-options';
import { createLuminaries } from '@/lib/domain/astrology/ephemeris/luminaries';
import { assessDays, isAccepted } from '@/lib/domain/calendar/muhurta/assess-days';
import { splitByMonth, type DateRange } from '@/lib/domain/time/calendar-month';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import { describeUncertainty } from '@/lib/features/muhurta/muhurta-text';
import { useSlicedQuery } from '@/lib/platform/query/use-sliced-query';
import { useCalculationOptions } from '@/lib/platform/settings/settings-store';

import type { SearchCriteria } from './MuhurtaDaySheet';
import { MuhurtaMonth } from './MuhurtaMonth';

/** Searches `range` a month at a time, and shows each month as it is found. */
export function MuhurtaResults({
  range,
  ...criteria
}: SearchCriteria & { range: DateRange }): ReactElement {
  const { calendar, locale } = useCalendarContext();
  const { t } = locale;
  const options = useCalculationOptions();
  // Nakshatras follow the user's ayanamsa, as on the day's screen and in their charts.
  // The compiler does not memoise this value, so each render would discard its cached samples.
  const luminaries = useMemo(
    () =>
      options.ayanamsa === DEFAULT_CALCULATION_OPTIONS.ayanamsa
        ? calendar.luminaries
        : createLuminaries(options),
    [calendar, options],
  );
  const key = ['muhurta', calendar.place, options.ayanamsa, range, criteria.rules];
  // Stored as a hash, so that changing any criterion starts the new search.
  const [stoppedHash, setStoppedHash] = useState<string | null>(null);
  const isStopped = stoppedHash === hashKey(key);
  const slices = splitByMonth(range);
  const query = useSlicedQuery({
    key,
    slices,
    computeSlice: (slice) => assessDays(slice, criteria.rules, calendar, luminaries),
    isPaused: isStopped,
  });
  const months = query.data?.pages ?? [];
  const isComplete = months.length === slices.length;
  const count = months.flat().filter(isAccepted).length;
  const hasUncertainDay = months
    .flat()
    .some((day) => describeUncertainty(day, criteria.rules, locale));
  const summary = t(isComplete ? 'muhurta:results.complete' : 'muhurta:results.partial', { count });

  return (
    <>
      <View className="min-h-target flex-row flex-wrap items-center gap-x-3">
        <Text variant="heading" className="shrink">
          {summary}
        </Text>
        {isComplete ? (
          <Announcement message={summary} />
        ) : (
          <>
            <View className="min-w-target flex-1">
              <ProgressMeter
                label={t('muhurta:results.progress')}
                fraction={months.length / slices.length}
              />
            </View>
            <Button
              variant="plain"
              label={t(isStopped ? 'muhurta:results.resume' : 'muhurta:results.stop')}
              onPress={() => setStoppedHash(isStopped ? null : hashKey(key))}
            />
          </>
        )}
      </View>
      {hasUncertainDay && (
        <Text variant="caption" className="-mt-3">
          {t('muhurta:results.uncertain')}
        </Text>
      )}
      {isComplete && count === 0 && <Notice message={t('muhurta:results.empty')} />}
      <QueryContent query={query} skeletonHeight={320}>
        {({ pages }) =>
          pages
            .filter((days) => days.length > 0)
            .map((days) => <MuhurtaMonth key={days[0].date} days={days} {...criteria} />)
        }
      </QueryContent>
    </>
  );
}
