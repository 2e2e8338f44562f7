import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getSpanFraction, type TimeSpan } from '@/lib/domain/time/time-span';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

/** Keeps a label near either end of the track from overhanging it. */
const MIN_EDGE_FRACTION = 0.05;

interface Props {
  range: TimeSpan;
  ticks: readonly { instant: Date; label: string }[];
}

/** Clock times under a track. The row overhangs by half a label, which centres each on its instant. */
export function TimelineTicks({ range, ticks }: Props): ReactElement {
  return (
    <View aria-hidden className="-mx-4 min-h-2">
      {ticks.map(({ instant, label }, index) => {
        const fraction = Math.min(
          Math.max(getSpanFraction(range, instant), MIN_EDGE_FRACTION),
          1 - MIN_EDGE_FRACTION,
        );
        return (
          <View
            key={index}
            className={mergeClasses('w-full flex-row pt-0.5', index > 0 && 'absolute')}
          >
            <View style={{ flexGrow: fraction }} />
            <Text variant="caption" className="bg-card px-px text-foreground">
              {label}
            </Text>
            <View style={{ flexGrow: 1 - fraction }} />
          </View>
        );
      })}
    </View>
  );
}
