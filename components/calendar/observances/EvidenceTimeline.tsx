import { addMinutes } from 'date-fns/addMinutes';
import { max as getLatest } from 'date-fns/max';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BandTrack, type Band } from '@/components/timeline/BandTrack';
import { getDaylight } from '@/lib/domain/calendar/day-parts';
import type { ExaminedDay } from '@/lib/domain/calendar/observances/evidence';
import type { TimeSpan } from '@/lib/domain/time/time-span';
import { useLocale } from '@/lib/platform/settings/use-locale';

/** An instant is drawn this long, so that it can be seen. */
const MIN_BAND_MINUTES = 50;
/** Room for the dawn before the first sunrise. */
const LEAD_MINUTES = 120;

interface Props {
  name: string;
  span: TimeSpan;
  examinedDays: ExaminedDay[];
}

function widenToMinimum({ from, to }: TimeSpan): TimeSpan {
  return { from, to: getLatest([to, addMinutes(from, MIN_BAND_MINUTES)]) };
}

/** Four tracks on one scale: `span`, then each day's deciding part, daylight and date. */
export function EvidenceTimeline({ name, span, examinedDays }: Props): ReactElement {
  const { formatCalendarDate } = useLocale();
  const range = {
    from: addMinutes(examinedDays[0].day.from, -LEAD_MINUTES),
    to: examinedDays[examinedDays.length - 1].day.to,
  };
  const partBands = examinedDays.map(({ part }): Band => ({
    ...widenToMinimum(part),
    tone: 'marked',
  }));
  const daylightBands = examinedDays.map(({ day }): Band => ({
    ...getDaylight(day),
    tone: 'daylight',
  }));
  const dateBands = examinedDays.map(({ day: { from, to, date } }): Band => ({
    from,
    to,
    tone: 'quiet',
    label: formatCalendarDate(date, 'dayMonth'),
  }));
  return (
    <View className="gap-[3px]">
      <BandTrack
        range={range}
        bands={[{ ...widenToMinimum(span), tone: 'selected', label: name }]}
      />
      <BandTrack isThin range={range} bands={partBands} />
      <BandTrack isThin range={range} bands={daylightBands} />
      <BandTrack range={range} bands={dateBands} />
    </View>
  );
}
