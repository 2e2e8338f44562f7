import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import type { ExplorerFinding } from '@/lib/features/explorer/explorer-elements';
import type { ColorToken } from '@/lib/platform/theme/tokens';

interface Props {
  title: string;
  findings: ExplorerFinding[];
  glyphColor: ColorToken;
}

export function FindingList({ title, findings, glyphColor }: Props): ReactElement {
  return (
    <RowGroup title={title}>
      {findings.map(({ point, label, description }) => (
        <View key={label} accessible className="flex-row items-center gap-3 px-4 py-2">
          <BodyGlyph body={point} color={glyphColor} />
          <View className="flex-1">
            <Text variant="label">{label}</Text>
            <Text variant="muted">{description}</Text>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
