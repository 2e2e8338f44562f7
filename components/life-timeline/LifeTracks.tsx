import type { ReactElement } from 'react';

import { BandTrack, type Band } from '@/components/timeline/BandTrack';
import { LabeledTrack } from '@/components/timeline/LabeledTrack';
import { listDashaPeriods, type Body, type DashaRange } from '@/lib/domain/astrology';
import type { PersonalContext } from '@/lib/domain/readings/personal';
import { containsInstant, type TimeSpan } from '@/lib/domain/time/time-span';
import { hasDateRanges } from '@/lib/features/chart/dasha-text';
import type { ProfileChart } from '@/lib/features/chart/types';
import { joinStays, listCycleTracks } from '@/lib/features/life-timeline/cycle-tracks';
import type { TimelineScale } from '@/lib/features/life-timeline/timeline-scale';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { MarkTrack } from './MarkTrack';

interface Props {
  range: TimeSpan;
  scale: TimelineScale;
  dashas: ProfileChart['dashas'];
  context: PersonalContext;
  eventInstants: Date[];
  cursor: Date;
}

export function LifeTracks({
  range,
  scale,
  dashas,
  context,
  eventInstants,
  cursor,
}: Props): ReactElement {
  const locale = useLocale();
  const { t, names } = locale;
  const isDecade = scale === 'decade';
  const title = t(isDecade ? 'forYou:timeline.periodsAndSubPeriods' : 'forYou:timeline.periods');

  function createBand({ from, to }: TimeSpan): Band {
    return { from, to, tone: containsInstant({ from, to }, cursor) ? 'selected' : 'medium' };
  }

  function createPeriodBand({ lord, level, start, end }: DashaRange<Body>): Band {
    const label =
      isDecade && level === 0 ? names.getBodyName(lord) : names.getBodyAbbreviation(lord);
    return { ...createBand({ from: start.nominal, to: end.nominal }), label };
  }

  return (
    <>
      {dashas && (
        <LabeledTrack
          title={hasDateRanges(dashas) ? t('forYou:timeline.approximatePeriods', { title }) : title}
          range={range}
          bands={listDashaPeriods(dashas).map(createPeriodBand)}
        />
      )}
      {dashas && isDecade && (
        <BandTrack
          range={range}
          bands={context.periods.map(({ antardasha }) => createPeriodBand(antardasha))}
        />
      )}
      {listCycleTracks(context.cycles, locale).map((track) => (
        <MarkTrack
          key={track.title}
          title={track.title}
          range={range}
          marks={(isDecade ? track.stays : joinStays(track.stays)).map(createBand)}
        />
      ))}
      {eventInstants.length > 0 && (
        <MarkTrack
          title={t('forYou:timeline.events')}
          range={range}
          marks={eventInstants.map((instant) => ({ from: instant, to: instant, tone: 'selected' }))}
          markClassName="-ml-[6px] min-w-[12px] rounded-full"
        />
      )}
    </>
  );
}
