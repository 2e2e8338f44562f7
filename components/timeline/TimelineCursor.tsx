import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getSpanFraction, type TimeSpan } from '@/lib/domain/time/time-span';

interface Props {
  range: TimeSpan;
  instant: Date;
}

/** A vertical line across its parent. Render it before the tracks, so that it hides no label. */
export function CursorLine({ fraction }: { fraction: number }): ReactElement {
  return (
    <View
      className="absolute bottom-0 top-0 -ml-px w-[2px] items-center justify-end bg-action"
      style={{ left: `${fraction * 100}%` }}
    >
      <View className="h-[8px] w-[8px] rounded-full bg-action" />
    </View>
  );
}

export function TimelineCursor({ range, instant }: Props): ReactElement {
  return <CursorLine fraction={getSpanFraction(range, instant)} />;
}
