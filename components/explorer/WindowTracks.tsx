import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import type { ChartWindow } from '@/lib/domain/astrology';
import { findSpanIndex } from '@/lib/domain/time/time-span';
import type { EventTrack } from '@/lib/features/explorer/event-tracks';
import type { WindowTrack } from '@/lib/features/explorer/explorer-elements';
import { getMinuteInstant } from '@/lib/features/explorer/minute-scale';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ElementTrack } from './ElementTrack';
import { MinuteCursor } from './MinuteCursor';
import { SLIDER_TRACK_INSET } from './MinuteSlider';

interface Props {
  chartWindow: ChartWindow;
  tracks: WindowTrack[];
  eventTracks: EventTrack[];
  /** Selects a band of each track. */
  selectedMinute: number;
  lastMinute: number;
  thumbMinute: SharedValue<number>;
}

/** The tracks under the slider, aligned with its thumb and crossed by its cursor. */
export function WindowTracks({
  chartWindow,
  tracks,
  eventTracks,
  selectedMinute,
  lastMinute,
  thumbMinute,
}: Props): ReactElement {
  const { t } = useLocale();
  const instant = getMinuteInstant(chartWindow, selectedMinute);

  function renderTrack(track: WindowTrack, key: string): ReactElement {
    const selectedIndex = findSpanIndex(track.values.candidates, instant);
    return (
      <ElementTrack key={key} range={chartWindow} element={track} selectedIndex={selectedIndex} />
    );
  }

  return (
    <View
      className="-mt-3 gap-2 pb-3 pt-3.5"
      style={{ marginHorizontal: SLIDER_TRACK_INSET, pointerEvents: 'none' }}
    >
      <MinuteCursor chartWindow={chartWindow} lastMinute={lastMinute} thumbMinute={thumbMinute} />
      {tracks.map((track) => renderTrack(track, track.subject))}
      {eventTracks.length > 0 && (
        <Text variant="label" role="heading" aria-level={2} className="mt-1 self-start bg-card">
          {t('explorer:events.title')}
        </Text>
      )}
      {eventTracks.map((track) => renderTrack(track, track.eventId))}
    </View>
  );
}
