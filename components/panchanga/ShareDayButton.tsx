import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TimeRow } from '@/components/calendar/TimeRow';
import { SharePictureButton } from '@/components/picture/SharePictureButton';
import { Text } from '@/components/ui/Text';
import { listNamedHours } from '@/lib/domain/calendar/day-hours';
import { getLunarDate } from '@/lib/domain/calendar/lunar-months';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import {
  describeLunarDate,
  describeReckoningAndYears,
} from '@/lib/features/calendar/lunar-date-text';
import {
  describeObservanceHour,
  describeOtherDay,
  getObservanceName,
} from '@/lib/features/calendar/observance-text';
import { describeSharedPlace, formatPlaceSpan } from '@/lib/features/calendar/place-time';
import { listVisibleObservances } from '@/lib/features/calendar/select-observances';
import { getLimbName } from '@/lib/features/panchanga/limb-names';
import type { PlaceAlmanac } from '@/lib/features/panchanga/place-almanac';

const PICTURED_EVENTS = ['sunrise', 'sunset', 'moonrise'] as const;
const PICTURED_LIMBS = ['tithi', 'nakshatra'] as const;

interface Props {
  date: string;
  almanac: PlaceAlmanac;
}

/** Family dates and a profile's tarabala are omitted, because a picture gets forwarded. */
function DayFacts({ date, almanac }: Props): ReactElement {
  const context = useCalendarContext();
  const { calendar, locale } = context;
  const { t } = locale;
  const day = calendar.getDay(date);
  const limbRows = PICTURED_LIMBS.flatMap((limb) =>
    almanac[`${limb}s`].map(({ index, end }) => ({
      label: getLimbName(limb, index, locale),
      time: t('panchanga:until', { time: almanac.formatTime(end) }),
    })),
  );
  const horizonRows = PICTURED_EVENTS.map((event) => ({
    label: t(`panchanga:${event}`),
    time: almanac[event] ? almanac.formatTime(almanac[event]) : t('panchanga:none'),
  }));
  const hourRows = (day.isPolar ? [] : listNamedHours(day, calendar))
    .filter(({ id }) => id === 'abhijit' || id === 'rahuKaal')
    .map((hour) => ({
      label: t(`panchanga:hours.names.${hour.id}`),
      time: formatPlaceSpan(hour, date, context),
    }));
  return (
    <>
      {listVisibleObservances(date, date, context).map((observance) => (
        <View key={observance.id} className="rounded-control bg-actionTint px-3 py-2">
          <Text variant="subheading">{getObservanceName(observance, context)}</Text>
          <Text variant="caption">{describeObservanceHour(observance, context)}</Text>
          {observance.decision.otherDay && (
            <Text variant="caption">{describeOtherDay(observance, locale)}</Text>
          )}
        </View>
      ))}
      {[limbRows, [...horizonRows, ...hourRows]].map((rows, index) => (
        <View key={index} role="list" className="gap-1 border-b border-border pb-3">
          {rows.map((row) => (
            <TimeRow key={row.label} {...row} />
          ))}
        </View>
      ))}
    </>
  );
}

export function ShareDayButton({ date, almanac }: Props): ReactElement {
  const context = useCalendarContext();
  const { calendar, locale, reckoning } = context;
  const lunarDate = getLunarDate(almanac.start, calendar.luminaries);
  return (
    <SharePictureButton
      isOnHero
      subject={locale.formatCalendarDate(date, 'full')}
      headline={describeLunarDate(lunarDate, reckoning, locale)}
    >
      <DayFacts date={date} almanac={almanac} />
      <View>
        <Text variant="caption">
          {describeReckoningAndYears(lunarDate.month, reckoning, locale)}
        </Text>
        <Text variant="caption">{describeSharedPlace(context)}</Text>
      </View>
    </SharePictureButton>
  );
}
