import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { GlyphTile } from '@/components/glyphs/GlyphTile';
import { QueryContent } from '@/components/ui/QueryContent';
import { Text } from '@/components/ui/Text';
import type { TermId } from '@/lib/learn/ids';
import { useGlossary } from '@/lib/learn/use-learn-content';
import { useAstrologyNames } from '@/lib/settings/use-astrology-names';

/** A term's definition, beside the glyph given as `children`. */
export function TermIntroduction({
  term,
  children,
}: PropsWithChildren<{ term: TermId }>): ReactElement {
  const names = useAstrologyNames();
  return (
    <View className="flex-row items-start gap-3 border-b border-border pb-3">
      <GlyphTile>{children}</GlyphTile>
      <View className="flex-1">
        <QueryContent query={useGlossary()} skeletonHeight={60}>
          {({ getGlossaryEntry }) => <Text>{getGlossaryEntry(term, names).definition}</Text>}
        </QueryContent>
      </View>
    </View>
  );
}
