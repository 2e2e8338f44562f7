import { type ReactElement, type ReactNode, useMemo } from 'react';

import { PlanetCondition } from '@/components/analysis/condition/PlanetCondition';
import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { InterpretationLinks } from '@/components/interpretations/InterpretationLinks';
import { Sheet } from '@/components/ui/Sheet';
import type { ChartPoint } from '@/lib/domain/astrology';
import { listSubjectsOfPoint } from '@/lib/domain/readings/interpretations';
import { buildDetailsRow } from '@/lib/features/chart/details-rows';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { PlacementFacts } from './PlacementFacts';
import { TermIntroduction } from './TermIntroduction';

interface Props {
  profileChart: ProfileChart;
  point: ChartPoint;
  onClose: () => void;
  footer?: ReactNode;
}

export function PointFactsSheet({ profileChart, point, onClose, footer }: Props): ReactElement {
  const locale = useLocale();
  const row = useMemo(
    () => buildDetailsRow(profileChart, point, locale),
    [profileChart, point, locale],
  );
  return (
    <Sheet title={row.name} onClose={onClose} footer={footer}>
      <TermIntroduction term={point}>
        <BodyGlyph body={point} />
      </TermIntroduction>
      <PlacementFacts profileChart={profileChart} row={row} />
      <InterpretationLinks subjects={listSubjectsOfPoint(profileChart.chartWindow, point)} />
      {point !== 'ascendant' && <PlanetCondition profileChart={profileChart} body={point} />}
    </Sheet>
  );
}
