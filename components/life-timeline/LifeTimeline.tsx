import type { ReactElement } from 'react';

import { BirthSignChoice } from '@/components/chart/BirthSignChoice';
import { QueryContent } from '@/components/ui/QueryContent';
import { getLifetime } from '@/lib/domain/astrology';
import { usePersonalContext } from '@/lib/features/for-you/use-personal-context';
import { useLifeEvents } from '@/lib/features/journal/use-life-events';

import { LifeTimelineView } from './LifeTimelineView';
import { TIMELINE_SKELETON_HEIGHT, type LifeTimelineProps } from './timeline-props';

export function LifeTimeline(props: LifeTimelineProps): ReactElement {
  const { profileChart } = props;
  const lifetime = getLifetime(profileChart.profile.birthDate);
  const contextQuery = usePersonalContext(profileChart, lifetime);
  const eventsQuery = useLifeEvents(profileChart.profile.id);
  return (
    <>
      <BirthSignChoice profileChart={profileChart} luminary="moon" />
      <QueryContent query={contextQuery} skeletonHeight={TIMELINE_SKELETON_HEIGHT}>
        {(context) => (
          <QueryContent query={eventsQuery} skeletonHeight={TIMELINE_SKELETON_HEIGHT}>
            {(events) => (
              <LifeTimelineView {...props} lifetime={lifetime} context={context} events={events} />
            )}
          </QueryContent>
        )}
      </QueryContent>
    </>
  );
}
