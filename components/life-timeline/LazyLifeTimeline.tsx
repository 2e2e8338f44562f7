import type { ReactElement } from 'react';

import { QueryContent } from '@/components/ui/QueryContent';
import { useLazyModule } from '@/lib/platform/query/use-lazy-module';

import { TIMELINE_SKELETON_HEIGHT, type LifeTimelineProps } from './timeline-props';

function importTimeline(): Promise<typeof import('./LifeTimeline')> {
  return import('./LifeTimeline');
}

/** Keeps the timeline out of the Chart screen's bundle. */
export function LazyLifeTimeline(props: LifeTimelineProps): ReactElement {
  const moduleQuery = useLazyModule('life-timeline', importTimeline);
  return (
    <QueryContent query={moduleQuery} skeletonHeight={TIMELINE_SKELETON_HEIGHT}>
      {({ LifeTimeline }) => <LifeTimeline {...props} />}
    </QueryContent>
  );
}
