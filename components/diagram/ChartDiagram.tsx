import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DeferredMount } from '@/components/ui/DeferredMount';
import { getAspectedHouses } from '@/lib/domain/astrology/classical/aspects';
import { getHouse, type Body } from '@/lib/domain/astrology/zodiac';
import { groupIntoHouses, type DiagramContent, type DiagramStyle } from '@/lib/domain/diagram';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { AspectCaption } from './AspectCaption';
import { BodyKey } from './BodyKey';
import { BodyTargets } from './BodyTargets';
import { GRID_STYLE } from './box-style';
import { DiagramArtwork } from './DiagramArtwork';
import { HouseTarget } from './HouseTarget';
import { MarkLegend } from './MarkLegend';

interface Props extends DiagramContent {
  /** The accessible name, which the South Indian style also shows. At most 20 characters. */
  title: string;
  /** Overrides the style chosen in Settings. */
  fixedStyle?: DiagramStyle;
  /** Rings this body and outlines the houses that it aspects. */
  selectedBody?: Body | null;
  /** `marks` leaves out the key to the abbreviations. */
  legend?: 'full' | 'marks' | 'none';
  /** The side of the square, in points. Defaults to the available width. */
  size?: number;
  onPressHouse?: (house: number) => void;
  onPressBody?: (body: Body) => void;
  onClearSelection?: () => void;
}

/**
 * The chart in the style chosen in Settings, with its legend. Its parts compare their props by
 * value, so under a slider only the houses whose labels changed are laid out and drawn again.
 */
export function ChartDiagram({
  title,
  fixedStyle,
  selectedBody,
  legend = 'full',
  size,
  onPressHouse,
  onPressBody,
  onClearSelection,
  ...content
}: Props): ReactElement {
  const chartStyle = useSettings((settings) => fixedStyle ?? settings.chartStyle);
  const houses = groupIntoHouses(content, useLocale().names);
  const labels = houses.flatMap((house) => house.labels);
  const selection = content.bodies.find(({ body }) => body === selectedBody);
  const aspectedHouses = selection
    ? getAspectedHouses(selection.body, getHouse(selection.sign, content.ascendant.sign))
    : [];

  return (
    <View className="w-full max-w-sheet gap-2 self-center">
      <View
        testID="chart-diagram"
        role="group"
        aria-label={title}
        className="aspect-square self-center"
        style={{ width: size ?? '100%' }}
      >
        <DiagramArtwork
          title={title}
          chartStyle={chartStyle}
          houses={houses}
          selectedBody={selectedBody}
          highlightedHouses={aspectedHouses}
        />
        <View style={GRID_STYLE}>
          <DeferredMount>
            {houses.map((house) => (
              <HouseTarget
                key={house.house}
                house={house}
                chartStyle={chartStyle}
                onPress={onPressHouse}
              />
            ))}
            {onPressBody && (
              <BodyTargets houses={houses} chartStyle={chartStyle} onPress={onPressBody} />
            )}
          </DeferredMount>
        </View>
      </View>
      {selection && (
        <AspectCaption
          body={selection.body}
          houses={aspectedHouses}
          isUncertain={Boolean(selection.uncertain || content.ascendant.uncertain)}
          onClear={onClearSelection}
        />
      )}
      {legend !== 'none' && (
        <MarkLegend
          hasRetrograde={labels.some((label) => label.retrogradeMark)}
          hasUncertainty={labels.some((label) => label.uncertain)}
          hasUncertainHouses={Boolean(content.ascendant.uncertain)}
          hasTransits={labels.some((label) => label.kind === 'transit')}
        />
      )}
      {legend === 'full' && <BodyKey />}
    </View>
  );
}
