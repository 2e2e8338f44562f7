import type { ViewStyle } from 'react-native';

import { FRAME_MARGIN, FRAME_SIZE, GRID_SIZE, type Box } from '@/lib/domain/diagram';

/** Percentages keep a view aligned with the artwork at any size, with no measuring pass. */
export function createBoxStyle({ x, y, width, height }: Box, parentSize = GRID_SIZE): ViewStyle {
  const convertToPercent = (length: number): `${number}%` => `${(100 * length) / parentSize}%`;
  return {
    position: 'absolute',
    left: convertToPercent(x),
    top: convertToPercent(y),
    width: convertToPercent(width),
    height: convertToPercent(height),
  };
}

/** The grid of houses inside the frame. */
export const GRID_STYLE: ViewStyle = {
  ...createBoxStyle(
    { x: FRAME_MARGIN, y: FRAME_MARGIN, width: GRID_SIZE, height: GRID_SIZE },
    FRAME_SIZE,
  ),
  overflow: 'hidden',
};
