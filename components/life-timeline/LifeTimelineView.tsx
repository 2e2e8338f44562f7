import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateBar } from '@/components/pickers/DateBar';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';
import { TwoColumns } from '@/components/ui/TwoColumns';
import type { LifeEvent } from '@/lib/contract/records';
import type { PersonalContext } from '@/lib/domain/readings/personal';
import type { TimeSpan } from '@/lib/domain/time/time-span';
import { useToday } from '@/lib/features/for-you/use-today';
import { listChangeDates } from '@/lib/features/life-timeline/change-dates';
import {
  getDecade,
  getTappedDate,
  listYearTicks,
} from '@/lib/features/life-timeline/timeline-scale';
import { useDateSelection } from '@/lib/features/pickers/use-date-selection';
import { getTransitInstant } from '@/lib/features/transits/transit-instant';
import { TIMELINE_SCALES } from '@/lib/platform/settings/choices';
import { useChoice } from '@/lib/platform/settings/use-choice';

import { LifeTracks } from './LifeTracks';
import { NearbyEvents } from './NearbyEvents';
import { RunningFactors } from './RunningFactors';
import type { LifeTimelineProps } from './timeline-props';
import { TimelineCanvas } from './TimelineCanvas';

interface Props extends LifeTimelineProps {
  lifetime: TimeSpan;
  context: PersonalContext;
  events: LifeEvent[];
}

export function LifeTimelineView({
  title,
  profileChart,
  todayContent,
  lifetime,
  context,
  events,
}: Props): ReactElement {
  const { t } = useTranslation('forYou', { keyPrefix: 'timeline' });
  const { today, noon } = useToday();
  const selection = useDateSelection(today);
  const [scale, setScale] = useChoice('timelineScale');
  const { date, selectDate } = selection;
  const instant = getTransitInstant(date);
  const decade = getDecade(instant, lifetime);
  const range = scale === 'life' ? lifetime : decade;
  const eventInstants = events.map((event) => getTransitInstant(event.date));
  const changeDates = listChangeDates(context, eventInstants, lifetime);
  const previousDate = changeDates.findLast((changeDate) => changeDate < date) ?? null;
  const nextDate = changeDates.find((changeDate) => changeDate > date) ?? null;
  const scaleOptions = TIMELINE_SCALES.map((value) => ({
    value,
    label: t(`scales.${value}`, { year: decade.from.getFullYear() }),
  }));
  return (
    <TwoColumns
      start={
        <>
          <Card className="gap-1 pb-3 pt-1.5">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text variant="heading" className="shrink pt-[2px]">
                {title}
              </Text>
              <ChipGroup
                label={t('scale')}
                options={scaleOptions}
                value={scale}
                onChange={setScale}
              />
            </View>
            <TimelineCanvas
              range={range}
              ticks={listYearTicks(range, scale)}
              today={noon}
              cursor={instant}
              onTap={(fraction) =>
                selectDate(getTappedDate(fraction, range, lifetime, eventInstants))
              }
            >
              <LifeTracks
                range={range}
                scale={scale}
                dashas={profileChart.dashas}
                context={context}
                eventInstants={eventInstants}
                cursor={instant}
              />
            </TimelineCanvas>
            <Text variant="caption">{t('hint')}</Text>
          </Card>
          <DateBar
            {...selection}
            shiftDate={(step) => selectDate(step < 0 ? previousDate : nextDate)}
            steps={{
              previousLabel: t('previous'),
              nextLabel: t('next'),
              hasPrevious: previousDate !== null,
              hasNext: nextDate !== null,
            }}
          />
        </>
      }
      end={
        <>
          {selection.isToday && todayContent ? (
            todayContent
          ) : (
            <RunningFactors
              profileChart={profileChart}
              context={context}
              lifetime={lifetime}
              instant={instant}
            />
          )}
          <NearbyEvents profileId={profileChart.profile.id} events={events} date={date} />
        </>
      }
    />
  );
}
