import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/lib/theme/merge-classes';
import { getSpanFraction, type TimeSpan } from '@/lib/timeline/time-span';

interface Props {
  range: TimeSpan;
  ticks: readonly { instant: Date; label: string }[];
}

/** Labels under instants of a track. Spacers position them, so none overflows an end. */
export function TimelineTicks({ range, ticks }: Props): ReactElement {
  return (
    <View aria-hidden className="min-h-2">
      {ticks.map(({ instant, label }, index) => {
        const fraction = getSpanFraction(range, instant);
        return (
          <View
            key={index}
            className={mergeClasses('w-full flex-row pt-0.5', index > 0 && 'absolute')}
          >
            <View style={{ flexGrow: fraction }} />
            <Text variant="caption" className="text-foreground">
              {label}
            </Text>
            <View style={{ flexGrow: 1 - fraction }} />
          </View>
        );
      })}
    </View>
  );
}
