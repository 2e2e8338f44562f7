import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { findSpanIndex } from '@/lib/domain/time/time-span';
import { formatBirthplaceTime } from '@/lib/features/chart/birth-clock';
import type { ProfileChart } from '@/lib/features/chart/types';
import { describeExploredInstant } from '@/lib/features/explorer/describe-instant';
import type { EventTrack } from '@/lib/features/explorer/event-tracks';
import type { WindowTrack } from '@/lib/features/explorer/explorer-elements';
import { getMinuteInstant, type MinuteScale } from '@/lib/features/explorer/minute-scale';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ElementTrack } from './ElementTrack';
import { MinuteCursor } from './MinuteCursor';
import { MinuteSlider, SLIDER_TRACK_INSET } from './MinuteSlider';
import { MinuteStepper } from './MinuteStepper';
import { ScrubberFooter } from './ScrubberFooter';

interface Props {
  profileChart: ProfileChart;
  tracks: WindowTrack[];
  eventTracks: EventTrack[];
  scale: MinuteScale;
  minute: number;
  setMinute: Dispatch<SetStateAction<number>>;
}

/** The explored time, its slider and the tracks under that. */
export function ScrubberCard({
  profileChart,
  tracks,
  eventTracks,
  scale,
  minute,
  setMinute,
}: Props): ReactElement {
  const locale = useLocale();
  const thumbMinute = useSharedValue(minute);
  const { chartWindow } = profileChart;
  const instant = getMinuteInstant(chartWindow, minute);
  const time = formatBirthplaceTime(profileChart, instant, locale);
  const description = describeExploredInstant(chartWindow, instant, locale);

  function renderTrack(track: WindowTrack, key: string): ReactElement {
    const selectedIndex = findSpanIndex(track.values.candidates, instant);
    return (
      <ElementTrack key={key} range={chartWindow} element={track} selectedIndex={selectedIndex} />
    );
  }

  return (
    <Card className="gap-0 px-1.5 py-1.5">
      <MinuteStepper scale={scale} minute={minute} time={time} setMinute={setMinute} />
      <Text variant="caption" className="text-center">
        {description}
      </Text>
      <MinuteSlider
        minute={minute}
        lastMinute={scale.lastMinute}
        thumbMinute={thumbMinute}
        valueText={`${time}, ${description}`}
        onChange={setMinute}
      />
      <View
        className="-mt-3 gap-2 pb-3 pt-3.5"
        style={{ marginHorizontal: SLIDER_TRACK_INSET, pointerEvents: 'none' }}
      >
        <MinuteCursor
          chartWindow={chartWindow}
          lastMinute={scale.lastMinute}
          thumbMinute={thumbMinute}
        />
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
}
