import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorToken } from '@/lib/platform/theme/tokens';
import { usePalette } from '@/lib/platform/theme/use-palette';

export type IconGlyph = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconGlyph;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = 20, color = 'accent' }: Props): ReactElement {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />;
}
