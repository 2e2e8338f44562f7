import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TimeRow } from '@/components/calendar/TimeRow';
import type { Band } from '@/components/timeline/BandTrack';
import { Disclosure } from '@/components/ui/Disclosure';
import { Text } from '@/components/ui/Text';
import { listChoghadiyas, listHoras, type DayHalf } from '@/lib/domain/calendar/day-hours';
import type { SunriseDay } from '@/lib/domain/calendar/place-calendar';
import { containsInstant, type TimeSpan } from '@/lib/domain/time/time-span';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import { formatPlaceSpan, formatPlaceTime } from '@/lib/features/calendar/place-time';
import type { Locale } from '@/lib/platform/i18n/locale';

const DAY_HALVES: DayHalf[] = ['day', 'night'];
const DIVISION_KINDS = ['choghadiya', 'hora'] as const;
type DivisionKind = (typeof DIVISION_KINDS)[number];

interface Division extends TimeSpan {
  label: string;
  tone?: Band['tone'];
}

interface Props {
  day: SunriseDay;
  now: Date;
}

function listDivisions(
  kind: DivisionKind,
  day: SunriseDay,
  half: DayHalf,
  { t, names }: Locale,
): Division[] {
  if (kind === 'hora') {
    return listHoras(day, half).map(({ lord, ...span }) => ({
      ...span,
      label: names.getBodyName(lord),
    }));
  }
  return listChoghadiyas(day, half).map(({ id, isFavorable, ...span }) => {
    const name = t(`panchanga:choghadiya.names.${id}`);
    return isFavorable
      ? { ...span, label: t('panchanga:strength.favorable', { name }), tone: 'selected' }
      : { ...span, label: name, tone: 'quiet' };
  });
}

/** A separate component, so that its times are formatted only once it is expanded. */
function DivisionList({
  kind,
  half,
  day,
  now,
}: Props & { kind: DivisionKind; half: DayHalf }): ReactElement {
  const context = useCalendarContext();
  const { locale } = context;
  return (
    <View className="gap-1.5">
      <Text variant="eyebrow">{locale.t(`panchanga:halves.${half}`)}</Text>
      <View role="list" className="gap-1.5">
        {listDivisions(kind, day, half, locale).map(({ from, to, ...row }, index) => (
          <TimeRow
            key={index}
            {...row}
            time={formatPlaceSpan({ from, to }, day.date, context)}
            isRunning={containsInstant({ from, to }, now)}
          />
        ))}
      </View>
    </View>
  );
}

/** The choghadiyas and the horas, each collapsed to the one that runs now. */
export function DayDivisions({ day, now }: Props): ReactElement[] {
  const context = useCalendarContext();
  const { locale } = context;
  const { t } = locale;
  return DIVISION_KINDS.map((kind) => {
    const running = DAY_HALVES.flatMap((half) => listDivisions(kind, day, half, locale)).find(
      (division) => containsInstant(division, now),
    );
    const description = running
      ? t('panchanga:runningDivision', {
          name: running.label,
          time: formatPlaceTime(running.to, day.date, context),
        })
      : t(`panchanga:${kind}.description`);
    return (
      <Disclosure key={kind} label={t(`panchanga:${kind}.title`)} description={description}>
        {DAY_HALVES.map((half) => (
          <DivisionList key={half} kind={kind} half={half} day={day} now={now} />
        ))}
      </Disclosure>
    );
  });
}
