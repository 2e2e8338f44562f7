import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { Text } from '@/components/ui/Text';
import type { YogaPlacement } from '@/lib/domain/astrology/classical/yogas';
import { describeYogaPlacement } from '@/lib/features/analysis/yogas/describe-placement';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  title?: string;
  placements: YogaPlacement[];
}

export function YogaPlacementList({ title, placements }: Props): ReactElement | null {
  const locale = useLocale();
  if (placements.length === 0) return null;
  return (
    <View className="gap-1.5 rounded-control bg-stripe p-3">
      {title ? <Text variant="eyebrow">{title}</Text> : null}
      {placements.map((placement, index) => (
        <View key={index} className="flex-row gap-2">
          <BodyGlyph body={placement.planet} size={18} />
          <Text variant="label" className="flex-1">
            {describeYogaPlacement(placement, locale)}
          </Text>
        </View>
      ))}
    </View>
  );
}
