import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { Text } from '@/components/ui/Text';
import type { ExplorerFinding } from '@/lib/features/explorer/explorer-elements';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';
import type { ColorToken } from '@/lib/platform/theme/tokens';

interface Props {
  finding: ExplorerFinding;
  glyphColor: ColorToken;
  className?: string;
}

export function FindingRow({ finding, glyphColor, className }: Props): ReactElement {
  return (
    <View accessible className={mergeClasses('flex-row items-center gap-3', className)}>
      <BodyGlyph body={finding.point} color={glyphColor} />
      <View className="flex-1">
        <Text variant="label">{finding.label}</Text>
        <Text variant="muted">{finding.description}</Text>
      </View>
    </View>
  );
}
