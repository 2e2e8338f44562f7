import type { ReactElement } from 'react';

import { LabeledTrack } from '@/components/timeline/LabeledTrack';
import type { TimeSpan } from '@/lib/domain/time/time-span';
import type { WindowTrack } from '@/lib/features/explorer/explorer-elements';

interface Props {
  range: TimeSpan;
  element: WindowTrack;
  /** The index of the candidate under the slider's thumb. */
  selectedIndex: number;
}

export function ElementTrack({ range, element, selectedIndex }: Props): ReactElement {
  const { candidates } = element.values;
  return (
    <LabeledTrack
      title={element.subject}
      value={candidates[selectedIndex].value}
      range={range}
      bands={candidates.map(({ from, to, value }, index) => ({
        from,
        to,
        label: value,
        tone: index === selectedIndex ? 'selected' : 'quiet',
      }))}
    />
  );
}
