import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';

import { useFontScale } from '@/components/ui/use-font-scale';
import type { Body } from '@/lib/domain/astrology/zodiac';
import {
  getHouseGeometry,
  placeLabels,
  type DiagramHouse,
  type DiagramStyle,
} from '@/lib/domain/diagram';

import { createBoxStyle } from './box-style';
import { PointerTarget } from './PointerTarget';

interface Props {
  houses: DiagramHouse[];
  chartStyle: DiagramStyle;
  onPress: (body: Body) => void;
}

/**
 * Shortcuts over the natal labels. BodyKey has a full-size button for each of them.
 * Compared by value, because a selection rebuilds `houses`.
 */
export const BodyTargets = memo(function BodyTargets({
  houses,
  chartStyle,
  onPress,
}: Props): ReactNode {
  const fontScale = useFontScale();
  return houses
    .flatMap((house) => placeLabels(house.labels, getHouseGeometry(house, chartStyle), fontScale))
    .map(
      ({ label, box }) =>
        label.kind === 'natal' && (
          <PointerTarget
            key={label.body}
            hitSlop={3}
            onPress={() => onPress(label.body)}
            className="rounded border-accent active:border"
            style={createBoxStyle(box)}
          />
        ),
    );
}, isEqual);
