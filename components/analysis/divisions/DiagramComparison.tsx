import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChartDiagram } from '@/components/diagram/ChartDiagram';
import { Text } from '@/components/ui/Text';
import type { DiagramContent } from '@/lib/domain/diagram';
import { MIN_SCREEN_WIDTHS } from '@/lib/platform/theme/tokens';

/** The header, the tab bar and two captions, in points. */
const RESERVED_HEIGHT = 190;
/** At 390 by 844, two diagrams of this size fit below the division picker without scrolling. */
const MAX_STACKED_SIZE = 236;

interface Props {
  diagrams: { title: string; content: DiagramContent }[];
}

/** Captioned diagrams that share one screen: stacked on an upright phone, otherwise in a row. */
export function DiagramComparison({ diagrams }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const isStacked = width < MIN_SCREEN_WIDTHS.md && width < height;
  const freeHeight = height - top - bottom - RESERVED_HEIGHT;
  const stackedSize = Math.min(freeHeight / diagrams.length, MAX_STACKED_SIZE);
  return (
    <View className={isStacked ? 'gap-2' : 'flex-row gap-4'}>
      {diagrams.map(({ title, content }, index) => (
        <View key={title} className={isStacked ? undefined : 'flex-1 gap-1'}>
          <Text variant="eyebrow" role="heading" aria-level={2} className="text-center">
            {title}
          </Text>
          <ChartDiagram
            {...content}
            title={title}
            size={isStacked ? stackedSize : undefined}
            legend={index === diagrams.length - 1 ? 'marks' : 'none'}
          />
        </View>
      ))}
    </View>
  );
}
