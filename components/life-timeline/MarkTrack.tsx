import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BAND_TONES, type Band } from '@/components/timeline/BandTrack';
import { Text } from '@/components/ui/Text';
import { getSpanFraction, type TimeSpan } from '@/lib/domain/time/time-span';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

/** Marks that start in the same one of these slots are drawn once, which bounds the view count. */
const SLOT_COUNT = 400;

interface Props {
  title: string;
  range: TimeSpan;
  marks: Band[];
  markClassName?: string;
}

/** A thin track whose marks stay visible however short they are. */
export function MarkTrack({ title, range, marks, markClassName }: Props): ReactElement {
  const marksBySlot = new Map(
    marks
      .filter(({ from, to }) => to > range.from && from < range.to)
      .map((mark) => [Math.round(getSpanFraction(range, mark.from) * SLOT_COUNT), mark]),
  );
  return (
    <View>
      <Text variant="caption" className="self-start bg-card px-px">
        {title}
      </Text>
      <View aria-hidden className="h-[12px] justify-center">
        <View className="h-px bg-border" />
        {[...marksBySlot].map(([slot, { from, to, tone }]) => {
          const start = getSpanFraction(range, from);
          const length = getSpanFraction(range, to) - start;
          return (
            <View
              key={slot}
              className={mergeClasses(
                'absolute h-full min-w-[5px] rounded-[3px]',
                BAND_TONES[tone].background,
                markClassName,
              )}
              style={{ left: `${start * 100}%`, width: `${length * 100}%` }}
            />
          );
        })}
      </View>
    </View>
  );
}
