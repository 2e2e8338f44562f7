import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TimeRow } from '@/components/calendar/TimeRow';
import { Notice } from '@/components/ui/Notice';
import { LIMBS, listLimbSpans } from '@/lib/domain/astrology';
import { createLuminaries } from '@/lib/domain/astrology/ephemeris/luminaries';
import type { SunriseDay } from '@/lib/domain/calendar/place-calendar';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import { formatPlaceTime } from '@/lib/features/calendar/place-time';
import { getLimbName } from '@/lib/features/panchanga/limb-names';
import { useCalculationOptions } from '@/lib/platform/settings/settings-store';

/** What is running at `now`, which is after midnight but before `day` starts. */
export function BeforeSunriseNotice({ day, now }: { day: SunriseDay; now: Date }): ReactElement {
  const context = useCalendarContext();
  const { calendar, locale } = context;
  const { t } = locale;
  const options = useCalculationOptions();
  const luminaries = createLuminaries(options);
  const message = t('panchanga:beforeStart', {
    vara: getLimbName('vara', calendar.getPreviousDay(day).weekday, locale),
    time: formatPlaceTime(day.from, day.date, context),
  });
  return (
    <Notice icon="moon-outline" message={message}>
      <View role="list" className="gap-1">
        {LIMBS.map((limb) => {
          const [{ index, end }] = listLimbSpans(limb, { from: now, to: now }, luminaries);
          return (
            <TimeRow
              key={limb}
              label={getLimbName(limb, index, locale)}
              note={t(`panchanga:runningLimbs.${limb}`)}
              time={t('panchanga:until', { time: formatPlaceTime(end, day.date, context) })}
            />
          );
        })}
      </View>
    </Notice>
  );
}
