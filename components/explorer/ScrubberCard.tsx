import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatBirthplaceTime } from '@/lib/features/chart/birth-clock';
import type { ProfileChart } from '@/lib/features/chart/types';
import { describeExploredInstant } from '@/lib/features/explorer/describe-instant';
import type { EventTrack } from '@/lib/features/explorer/event-tracks';
import type { WindowTrack } from '@/lib/features/explorer/explorer-elements';
import {
  findLatestChange,
  getMinuteInstant,
  type MinuteScale,
} from '@/lib/features/explorer/minute-scale';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { MinuteSlider } from './MinuteSlider';
import { MinuteStepper } from './MinuteStepper';
import { ScrubberFooter } from './ScrubberFooter';
import { WindowTracks } from './WindowTracks';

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
      <WindowTracks
        chartWindow={chartWindow}
        tracks={tracks}
        eventTracks={eventTracks}
        // Between two changes this prop is constant, so the tracks do not render.
        selectedMinute={findLatestChange(scale, minute) ?? 0}
        lastMinute={scale.lastMinute}
        thumbMinute={thumbMinute}
      />
      <ScrubberFooter
        profileChart={profileChart}
        statedMinute={scale.statedMinute}
        isAtStatedTime={minute === scale.statedMinute}
        onChange={setMinute}
      />
    </Card>
  );
}
