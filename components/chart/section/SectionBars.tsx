import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import type { Bar } from '@/lib/features/chart/sections/chart-section';
import type { ProfileChart } from '@/lib/features/chart/types';

import { FigureText } from './FigureText';

/** Decorative: the bar's figure and caption state the same in words. */
function BarTrack({ min, max, mark }: Bar['percents']): ReactElement {
  return (
    <View aria-hidden className="h-2.5 justify-center rounded-full bg-border">
      <View
        className="absolute h-full rounded-full bg-accent opacity-40"
        style={{ width: `${max}%` }}
      />
      <View className="absolute h-full rounded-full bg-accent" style={{ width: `${min}%` }} />
      <View
        className="absolute -ml-[2px] h-5 w-[4px] border-x border-card bg-foreground"
        style={{ left: `${mark}%` }}
      />
    </View>
  );
}

interface Props {
  profileChart: ProfileChart;
  bars: Bar[];
}

export function SectionBars({ profileChart, bars }: Props): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <RowGroup>
      {bars.map(({ label, point, figure, caption, percents }) => (
        <View key={label} className="gap-1 px-3 pb-3.5 pt-1.5 xs:px-4">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <BodyGlyph body={point} size={22} />
            <View className={isLargeText ? 'max-w-full grow' : 'flex-1'}>
              <Text variant="label">{label}</Text>
              <Text variant="caption">{caption}</Text>
            </View>
            <FigureText profileChart={profileChart} figure={figure} variant="label" />
          </View>
          <BarTrack {...percents} />
        </View>
      ))}
    </RowGroup>
  );
}
