import type { ViewStyle } from 'react-native';

import { MAX_WIDTHS, SPACING } from '@/lib/platform/theme/tokens';

import { useBottomInset } from './use-bottom-inset';

/** `column` suits prose, forms and lists; `page` suits screens with two columns. */
export type ScreenWidth = 'column' | 'page';

/** The `contentContainerStyle` of a screen's ScrollView or FlatList. */
export function useScreenContentStyle(width: ScreenWidth = 'column'): ViewStyle {
  return {
    width: '100%',
    maxWidth: MAX_WIDTHS[width],
    alignSelf: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingTop: 12,
    paddingBottom: useBottomInset() + SPACING.gutter,
  };
}
