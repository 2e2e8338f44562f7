import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChartDiagram } from '@/components/diagram/ChartDiagram';
import { getPlacement, type Chart, type ChartWindow } from '@/lib/domain/astrology';

import { PlacementTile } from './PlacementTile';

interface Props {
  chartWindow: ChartWindow;
  chart: Chart;
}

/** The diagram at the explored minute, or the planets alone without a birth time. */
export function ExploredChart({ chartWindow, chart }: Props): ReactElement {
  const { t } = useTranslation('explorer');
  if (chartWindow.hasBirthTime) {
    return (
      <ChartDiagram
        title={t('diagramTitle')}
        ascendant={chart.ascendant}
        bodies={chart.bodies}
        legend="marks"
      />
    );
  }
  return (
    <View role="list" className="flex-row flex-wrap gap-1.5">
      {chart.bodies.map(({ body, sign, nakshatra }) => {
        const atNoon = getPlacement(chartWindow.chart, body);
        return (
          <PlacementTile
            key={body}
            body={body}
            sign={sign}
            nakshatra={nakshatra}
            isHighlighted={sign !== atNoon.sign || nakshatra !== atNoon.nakshatra}
          />
        );
      })}
    </View>
  );
}
