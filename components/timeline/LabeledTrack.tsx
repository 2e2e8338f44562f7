import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { BandTrack } from './BandTrack';

interface Props extends ComponentProps<typeof BandTrack> {
  title: string;
  /** The value at the cursor. */
  value?: string;
}

/** A track under its title. The text is opaque, so a cursor passes behind it. */
export function LabeledTrack({ title, value, ...track }: Props): ReactElement {
  return (
    <View>
      <View accessible className="flex-row flex-wrap items-end justify-between gap-x-2">
        <Text variant="caption" className="shrink bg-card px-px">
          {title}
        </Text>
        {value !== undefined && (
          <Text variant="caption" className="shrink bg-card px-px font-strong text-foreground">
            {value}
          </Text>
        )}
      </View>
      <BandTrack {...track} />
    </View>
  );
}
