import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { ColorToken } from '@/lib/platform/theme/tokens';
import { usePalette } from '@/lib/platform/theme/use-palette';

import { GLYPH_GRID_SIZE } from './glyph-outlines';

/** From this size up, a thinner stroke keeps a glyph from looking heavier than nearby text. */
const LARGE_GLYPH_SIZE = 40;

export interface GlyphAppearance {
  size?: number;
  color?: ColorToken;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function LineGlyph({
  outline,
  size = GLYPH_GRID_SIZE,
  color = 'accent',
}: GlyphAppearance & { outline: string }): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${GLYPH_GRID_SIZE} ${GLYPH_GRID_SIZE}`}>
        <Path
          d={outline}
          fill="none"
          stroke={palette[color]}
          strokeWidth={size >= LARGE_GLYPH_SIZE ? 1.2 : 1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
