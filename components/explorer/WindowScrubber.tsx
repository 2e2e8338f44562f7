import { useState, type ReactElement } from 'react';

import { TwoColumns } from '@/components/ui/TwoColumns';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import type { LifeEvent } from '@/lib/contract/records';
import { findSpanIndex } from '@/lib/domain/time/time-span';
import type { ProfileChart } from '@/lib/features/chart/types';
import { buildEventTracks } from '@/lib/features/explorer/event-tracks';
import type { WindowTrack } from '@/lib/features/explorer/explorer-elements';
import { buildMinuteScale, getMinuteInstant } from '@/lib/features/explorer/minute-scale';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ExploredChart } from './ExploredChart';
import { ExploredDashas } from './ExploredDashas';
import { ScrubberCard } from './ScrubberCard';

interface Props {
  profileChart: ProfileChart;
  tracks: WindowTrack[];
  events: LifeEvent[];
}

/** Holds the explored minute. The chart and the tracks redraw only when it crosses a change. */
export function WindowScrubber({ profileChart, tracks, events }: Props): ReactElement {
  const isLargeText = useIsLargeText();
  const locale = useLocale();
  const { chartWindow } = profileChart;
  const eventTracks = buildEventTracks(profileChart, events, locale);
  const scale = buildMinuteScale(chartWindow, [...tracks, ...eventTracks]);
  const [minute, setMinute] = useState(scale.statedMinute);
  const instant = getMinuteInstant(chartWindow, minute);
  const { chart } = chartWindow.segments[findSpanIndex(chartWindow.segments, instant)];

  const exploredChart = <ExploredChart chartWindow={chartWindow} chart={chart} />;
  const controls = (
    <ScrubberCard
      profileChart={profileChart}
      tracks={tracks}
      eventTracks={eventTracks}
      scale={scale}
      minute={minute}
      setMinute={setMinute}
    />
  );

  // With large text the nine planet tiles would push the slider several screens down.
  if (isLargeText && !chartWindow.hasBirthTime)
    return <TwoColumns start={controls} end={exploredChart} />;
  return (
    <TwoColumns
      start={exploredChart}
      end={
        <>
          {controls}
          {chartWindow.hasBirthTime && (
            <ExploredDashas profileChart={profileChart} minute={minute} />
          )}
        </>
      }
    />
  );
}
