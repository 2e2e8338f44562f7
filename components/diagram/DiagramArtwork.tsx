import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { useFontScale } from '@/components/ui/use-font-scale';
import type { Body } from '@/lib/domain/astrology/zodiac';
import {
  DIAGRAM_VIEW_BOX,
  drawGrid,
  drawHouse,
  type DiagramHouse,
  type DiagramStyle,
  type GridOptions,
  type Shape,
} from '@/lib/domain/diagram';
import { FONT_FAMILIES } from '@/lib/platform/theme/tokens';
import { usePalette } from '@/lib/platform/theme/use-palette';

function ShapeList({ shapes }: { shapes: Shape[] }): ReactElement[] {
  const palette = usePalette();
  return shapes.map((shape, index) =>
    shape.kind === 'text' ? (
      <SvgText
        key={index}
        x={shape.x}
        y={shape.y}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES[shape.weight]}
        fontSize={shape.fontSize}
        fill={palette[shape.fill]}
      >
        {shape.text}
      </SvgText>
    ) : (
      <Path
        key={index}
        d={shape.path}
        fill={shape.fill ? palette[shape.fill] : 'none'}
        stroke={shape.stroke && palette[shape.stroke]}
        strokeWidth={shape.strokeWidth}
        strokeLinejoin="round"
      />
    ),
  );
}

// A change to one house rebuilds the objects of all twelve, so the parts compare props by value.
const GridArtwork = memo(function GridArtwork({ options }: { options: GridOptions }): ReactElement {
  return <ShapeList shapes={drawGrid(options)} />;
}, isEqual);

interface HouseArtworkProps {
  house: DiagramHouse;
  chartStyle: DiagramStyle;
  selectedBody?: Body | null;
}

const HouseArtwork = memo(function HouseArtwork({
  house,
  chartStyle,
  selectedBody,
}: HouseArtworkProps): ReactElement {
  const fontScale = useFontScale();
  return <ShapeList shapes={drawHouse(house, chartStyle, selectedBody, fontScale)} />;
}, isEqual);

interface Props extends Omit<HouseArtworkProps, 'house'> {
  title: string;
  houses: DiagramHouse[];
  highlightedHouses: number[];
}

/** Decorative: the views laid over it carry the accessible names and take the presses. */
export function DiagramArtwork({
  title,
  chartStyle,
  houses,
  selectedBody,
  highlightedHouses,
}: Props): ReactElement {
  const ascendantSign = houses[0].sign;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={DIAGRAM_VIEW_BOX}>
        <GridArtwork options={{ style: chartStyle, title, ascendantSign, highlightedHouses }} />
        {houses.map((house) => (
          <HouseArtwork
            key={house.house}
            house={house}
            chartStyle={chartStyle}
            selectedBody={selectedBody}
          />
        ))}
      </Svg>
    </View>
  );
}
