import { useWindowDimensions } from 'react-native';

import { useFontScale } from '@/components/ui/use-font-scale';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import type { TableBlock } from '@/lib/features/chart/sections/chart-section';
import { MIN_SCREEN_WIDTHS } from '@/lib/platform/theme/tokens';

/** Captions aside, a table with more columns needs the widths below, and has no glyphs on phones. */
const MAX_SPARSE_COLUMN_COUNT = 2;
/** Screen widths, at normal text size, from which the longest names fit four columns unbroken. */
const MIN_WIDTH_FOR_SMALL_TEXT = 320;
const MIN_WIDTH_FOR_BODY_TEXT = 375;
/** Below this screen width, "Ascendant" does not fit a third of the table beside its glyph. */
const MIN_WIDTH_FOR_GLYPHS = 360;

interface TableLayout {
  /** Every column on tablets, two-line cells on phones, and a card a row for large text. */
  mode: 'wide' | 'narrow' | 'cards';
  hasGlyphs: boolean;
  textClassName: string;
}

export function useSectionTableLayout(
  { columns, isGrid }: TableBlock,
  isHalfWidth: boolean,
): TableLayout {
  const scaledWidth = useWindowDimensions().width / useFontScale();
  const isLargeText = useIsLargeText();
  const isSparse = columns.filter(({ caption }) => !caption).length <= MAX_SPARSE_COLUMN_COUNT;
  const isOverflowing = isSparse ? isLargeText : scaledWidth < MIN_WIDTH_FOR_SMALL_TEXT;
  // For large text, `Table` wraps a grid's short figures more compactly than cards would.
  if (isOverflowing && !isGrid)
    return { mode: 'cards', hasGlyphs: true, textClassName: 'text-body' };
  if (scaledWidth >= MIN_SCREEN_WIDTHS.md && !isHalfWidth) {
    return { mode: 'wide', hasGlyphs: true, textClassName: 'text-body' };
  }
  const hasSmallText = !isSparse && !isLargeText && scaledWidth < MIN_WIDTH_FOR_BODY_TEXT;
  return {
    mode: 'narrow',
    hasGlyphs: isSparse && scaledWidth >= MIN_WIDTH_FOR_GLYPHS,
    textClassName: hasSmallText ? 'text-caption' : 'text-body',
  };
}
