import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { Text } from '@/components/ui/Text';
import type { TableRow } from '@/lib/features/chart/sections/chart-section';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

const HEADER_CLASSES = 'min-h-target flex-row items-center gap-1.5 py-3';

interface Props {
  row: TableRow;
  textClassName: string;
  hasGlyph: boolean;
  onPress?: () => void;
}

export function RowHeader({ row, textClassName, hasGlyph, onPress }: Props): ReactElement {
  const isPressable = onPress !== undefined && !row.isTotal;
  const content = (
    <>
      {hasGlyph && row.point && <BodyGlyph body={row.point} size={20} />}
      <Text
        variant="label"
        className={mergeClasses('shrink', textClassName, isPressable && 'text-accent')}
      >
        {row.label}
      </Text>
    </>
  );
  if (!isPressable) return <View className={HEADER_CLASSES}>{content}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`${HEADER_CLASSES} active:opacity-60`}>
      {content}
    </Pressable>
  );
}
