import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { CursorLine } from '@/components/timeline/TimelineCursor';
import type { ChartWindow } from '@/lib/domain/astrology';
import { getSpanFraction } from '@/lib/domain/time/time-span';
import { getMinuteInstant } from '@/lib/features/explorer/minute-scale';

interface Props {
  chartWindow: ChartWindow;
  lastMinute: number;
  thumbMinute: SharedValue<number>;
}

/** The line under the slider's thumb. It moves without a render or a layout. */
export function MinuteCursor({ chartWindow, lastMinute, thumbMinute }: Props): ReactElement {
  const trackWidth = useSharedValue(0);
  const endMinutes = [0, lastMinute];
  const endFractions = endMinutes.map((minute) =>
    getSpanFraction(chartWindow, getMinuteInstant(chartWindow, minute)),
  );
  const offsetStyle = useAnimatedStyle(() => {
    const fraction = interpolate(thumbMinute.get(), endMinutes, endFractions);
    return { transform: [{ translateX: fraction * trackWidth.get() }] };
  });
  return (
    <View
      className="absolute inset-0"
      onLayout={({ nativeEvent }) => trackWidth.set(nativeEvent.layout.width)}
    >
      <Animated.View testID="minute-cursor" style={[{ flex: 1, width: 1 }, offsetStyle]}>
        <CursorLine fraction={0} />
      </Animated.View>
    </View>
  );
}
