import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { TimelineCursor } from '@/components/timeline/TimelineCursor';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { findSpanIndex } from '@/lib/domain/time/time-span';
import { formatBirthplaceTime } from '@/lib/features/chart/birth-clock';
import type { ProfileChart } from '@/lib/features/chart/types';
import { describeExploredInstant } from '@/lib/features/explorer/describe-instant';
import type { EventTrack } from '@/lib/features/explorer/event-tracks';
import type { WindowTrack } from '@/lib/features/explorer/explorer-elements';
import { buildMinuteScale, getMinuteInstant } from '@/lib/features/explorer/minute-scale';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ElementTrack } from './ElementTrack';
import { ExploredChart } from './ExploredChart';
import { ExploredDashas } from './ExploredDashas';
import { MinuteSlider, SLIDER_TRACK_INSET } from './MinuteSlider';
import { MinuteStepper } from './MinuteStepper';
import { ScrubberFooter } from './ScrubberFooter';

interface Props {
  profileChart: ProfileChart;
  tracks: WindowTrack[];
  eventTracks: EventTrack[];
}

/** Holds the explored minute. The chart and the tracks re-render only when it crosses a change. */
export function WindowScrubber({ profileChart, tracks, eventTracks }: Props): ReactElement {
  const isLargeText = useIsLargeText();
  const locale = useLocale();
  const { chartWindow } = profileChart;
  const scale = useMemo(
    () => buildMinuteScale(chartWindow, [...tracks, ...eventTracks]),
    [chartWindow, tracks, eventTracks],
  );
  const [minute, setMinute] = useState(scale.statedMinute);
  // The dasha dates render at a lower priority than the slider.
  const deferredMinute = useDeferredValue(minute);
  const instant = getMinuteInstant(chartWindow, minute);
  const time = formatBirthplaceTime(profileChart, instant, locale);
  const description = describeExploredInstant(chartWindow, instant, locale);
  const { chart } = chartWindow.segments[findSpanIndex(chartWindow.segments, instant)];

  function renderTrack(track: WindowTrack, key: string): ReactElement {
    const selectedIndex = findSpanIndex(track.values.candidates, instant);
    return (
      <ElementTrack key={key} range={chartWindow} element={track} selectedIndex={selectedIndex} />
    );
  }

  const exploredChart = <ExploredChart chartWindow={chartWindow} chart={chart} />;
  const controls = (
    <Card className="gap-0 px-1.5 py-1.5">
      <MinuteStepper scale={scale} minute={minute} time={time} setMinute={setMinute} />
      <Text variant="caption" className="text-center">
        {description}
      </Text>
      <MinuteSlider
        minute={minute}
        lastMinute={scale.lastMinute}
        valueText={`${time}, ${description}`}
        onChange={setMinute}
      />
      <View
        className="-mt-3 gap-2 pb-3 pt-3.5"
        style={{ marginHorizontal: SLIDER_TRACK_INSET, pointerEvents: 'none' }}
      >
        <TimelineCursor range={chartWindow} instant={instant} />
        {tracks.map((track) => renderTrack(track, track.subject))}
        {eventTracks.length > 0 && (
          <Text variant="label" role="heading" aria-level={2} className="mt-1 self-start bg-card">
            {locale.t('explorer:events.title')}
          </Text>
        )}
        {eventTracks.map((track) => renderTrack(track, track.eventId))}
      </View>
      <ScrubberFooter
        profileChart={profileChart}
        statedMinute={scale.statedMinute}
        isAtStatedTime={minute === scale.statedMinute}
        onChange={setMinute}
      />
    </Card>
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
            <ExploredDashas profileChart={profileChart} minute={deferredMinute} />
          )}
        </>
      }
    />
  );
}
