import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { Text } from '@/components/ui/Text';
import type { DetailsRow } from '@/lib/features/chart/details-rows';

interface Props {
  row: DetailsRow;
  textClassName: string;
  hasGlyph: boolean;
  onPress: () => void;
}

export function PointButton({ row, textClassName, hasGlyph, onPress }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-target flex-row items-center gap-2 py-3 active:opacity-60"
    >
      {hasGlyph && <BodyGlyph body={row.point} size={20} />}
      <Text variant="label" className={`shrink text-accent ${textClassName}`}>
        {row.name}
      </Text>
    </Pressable>
  );
}
