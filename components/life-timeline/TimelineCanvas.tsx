import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TimelineCursor } from '@/components/timeline/TimelineCursor';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/components/ui/use-font-scale';
import { containsInstant, getSpanFraction, type TimeSpan } from '@/lib/domain/time/time-span';

import { AXIS_HEIGHT, YearAxis } from './YearAxis';

interface Props extends PropsWithChildren {
  range: TimeSpan;
  ticks: Date[];
  today: Date;
  cursor: Date;
  /** `fraction` runs from 0 at the start of `range` to 1 at its end. */
  onTap: (fraction: number) => void;
}

/** A label beyond this fraction of the axis stands before its mark, so that it cannot overhang. */
const MAX_LEADING_FRACTION = 0.75;

function TodayMark({ fraction }: { fraction: number }): ReactElement {
  const { t } = useTranslation('pickers');
  const inset =
    fraction > MAX_LEADING_FRACTION
      ? { right: `${(1 - fraction) * 100}%` as const, borderRightWidth: 1 }
      : { left: `${fraction * 100}%` as const, borderLeftWidth: 1 };
  return (
    <View aria-hidden className="absolute inset-y-0 border-foreground px-1" style={inset}>
      <Text variant="caption" className="font-strong text-foreground">
        {t('dateBar.today')}
      </Text>
    </View>
  );
}

/** Draws today, the cursor and the years around its tracks. Screen readers use the date bar instead. */
export function TimelineCanvas({
  range,
  ticks,
  today,
  cursor,
  onTap,
  children,
}: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const fontScale = useFontScale();
  return (
    <View>
      <View className="gap-1.5 pb-3" style={{ paddingTop: AXIS_HEIGHT * fontScale }}>
        {containsInstant(range, today) && <TodayMark fraction={getSpanFraction(range, today)} />}
        {containsInstant(range, cursor) && <TimelineCursor range={range} instant={cursor} />}
        {children}
      </View>
      <YearAxis range={range} ticks={ticks} width={width} />
      {/* `locationX` is relative to the touched view, so this one has no children. */}
      <View
        testID="timeline-tap-area"
        className="absolute inset-0 web:cursor-pointer"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) => onTap(nativeEvent.locationX / width)}
      />
    </View>
  );
}
