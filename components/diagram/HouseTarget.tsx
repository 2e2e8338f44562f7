import isEqual from 'fast-deep-equal';
import { memo, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import {
  createSquare,
  getHouseGeometry,
  GRID_SIZE,
  type DiagramHouse,
  type DiagramStyle,
} from '@/lib/domain/diagram';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { usePalette } from '@/lib/platform/theme/use-palette';

import { createBoxStyle } from './box-style';
import { describeHouse } from './describe-house';
import { PointerTarget } from './PointerTarget';

interface Props {
  house: DiagramHouse;
  chartStyle: DiagramStyle;
  onPress?: (house: number) => void;
}

/**
 * A square inside the house takes the focus, because the bounding boxes of whole North Indian
 * houses overlap. A second, rotated view takes taps anywhere in the house.
 * Compared by value, because a change to one house rebuilds the objects of all twelve.
 */
export const HouseTarget = memo(function HouseTarget({
  house,
  chartStyle,
  onPress,
}: Props): ReactElement {
  const palette = usePalette();
  const [isPressed, setIsPressed] = useState(false);
  const description = describeHouse(house, useLocale());
  const { center, coveringSquare } = getHouseGeometry(house, chartStyle);
  const focusStyle = createBoxStyle(createSquare(center, GRID_SIZE / 6));
  if (!onPress) return <View accessible role="img" aria-label={description} style={focusStyle} />;

  const pressHandlers = {
    onPress: () => onPress(house.house),
    onPressIn: () => setIsPressed(true),
    onPressOut: () => setIsPressed(false),
  };
  return (
    <>
      <PointerTarget
        style={{
          ...createBoxStyle(createSquare(coveringSquare.center, coveringSquare.side)),
          transform: [{ rotate: `${coveringSquare.rotation}deg` }],
          backgroundColor: isPressed ? palette.shadow : undefined,
        }}
        {...pressHandlers}
      />
      <Pressable
        role="button"
        aria-label={description}
        // Without this VoiceOver taps the square's centre, where a planet's target may lie.
        onAccessibilityTap={pressHandlers.onPress}
        style={focusStyle}
        {...pressHandlers}
      />
    </>
  );
}, isEqual);
