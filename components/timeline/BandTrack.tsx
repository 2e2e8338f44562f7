import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/components/ui/use-font-scale';
import { getSpanFraction, type TimeSpan } from '@/lib/domain/time/time-span';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

export const BAND_TONES = {
  quiet: { background: 'bg-border', text: 'text-foreground' },
  medium: { background: 'bg-line', text: 'text-onAction' },
  selected: { background: 'bg-accent', text: 'text-onAccent' },
  marked: { background: 'bg-action', text: 'text-onAction' },
  daylight: { background: 'bg-onHeroAccent', text: 'text-onAction' },
};

/** Points at a font scale of 1. The character width is the mean in the widest caption. */
const TRACK_HEIGHT = 28;
const CHARACTER_WIDTH = 7.3;
const LABEL_PADDING = 8;

const THIN_TRACK_HEIGHT = 12;

export interface Band extends TimeSpan {
  tone: keyof typeof BAND_TONES;
  /** Omitted from a band that is too narrow for it. */
  label?: string;
}

interface Props {
  range: TimeSpan;
  /** Clipped to `range`. A later band covers an earlier one. */
  bands: readonly Band[];
  /** For bands without labels. */
  isThin?: boolean;
}

/** Time spans drawn to scale. Decorative: the caller states the same facts in text. */
export function BandTrack({ range, bands, isThin }: Props): ReactElement {
  const fontScale = useFontScale();
  const [trackWidth, setTrackWidth] = useState(0);
  return (
    <View
      aria-hidden
      style={{ height: isThin ? THIN_TRACK_HEIGHT : TRACK_HEIGHT * Math.max(fontScale, 1) }}
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
    >
      {bands.map(({ from, to, tone, label = '' }, index) => {
        const start = getSpanFraction(range, from);
        const length = getSpanFraction(range, to) - start;
        if (length <= 0) return null;
        const labelWidth = label.length * CHARACTER_WIDTH * fontScale + LABEL_PADDING;
        return (
          <View
            key={index}
            className={mergeClasses(
              'absolute h-full items-center justify-center overflow-hidden rounded-md border-x border-card',
              BAND_TONES[tone].background,
            )}
            style={{ left: `${start * 100}%`, width: `${length * 100}%` }}
          >
            {label !== '' && labelWidth <= length * trackWidth && (
              <Text variant="caption" className={mergeClasses('pt-[3px]', BAND_TONES[tone].text)}>
                {label}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}
