import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/components/ui/use-font-scale';
import { getSpanFraction, type TimeSpan } from '@/lib/domain/time/time-span';

/** Points at a font scale of 1. */
export const AXIS_HEIGHT = 18;
const LABEL_WIDTH = 36;

interface Props {
  range: TimeSpan;
  ticks: Date[];
  width: number;
}

/** Labels as many of `ticks` as fit in `width`, each to the right of its mark. */
export function YearAxis({ range, ticks, width }: Props): ReactElement {
  const fontScale = useFontScale();
  const labelWidth = LABEL_WIDTH * fontScale;
  const stride = Math.ceil((labelWidth * ticks.length) / width);
  return (
    <View
      aria-hidden
      className="border-t border-line"
      style={{ height: AXIS_HEIGHT * fontScale + 4 }}
    >
      {ticks.map((tick, index) => {
        const left = getSpanFraction(range, tick) * width;
        if (index % stride !== 0 || left + labelWidth > width) return null;
        return (
          <View key={index} className="absolute border-l border-line pl-1 pt-0.5" style={{ left }}>
            <Text variant="caption">{tick.getFullYear()}</Text>
          </View>
        );
      })}
    </View>
  );
}
