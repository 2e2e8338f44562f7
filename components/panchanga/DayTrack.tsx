import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BandTrack, type Band } from '@/components/timeline/BandTrack';
import { TimelineCursor } from '@/components/timeline/TimelineCursor';
import { containsInstant, type TimeSpan } from '@/lib/domain/time/time-span';

interface Props {
  range: TimeSpan;
  bands: readonly Band[];
  now: Date;
}

/** A track without labels, whose bands the rows below it name. It has a cursor if it holds `now`. */
export function DayTrack({ range, bands, now }: Props): ReactElement {
  return (
    <View className="pb-2.5 pt-1.5">
      <BandTrack isThin range={range} bands={bands} />
      {containsInstant(range, now) && <TimelineCursor range={range} instant={now} />}
    </View>
  );
}
