import type { ReactElement, ReactNode } from 'react';

import { PlanetCondition } from '@/components/analysis/condition/PlanetCondition';
import { BodyGlyph } from '@/components/glyphs/BodyGlyph';
import { InterpretationLinks } from '@/components/interpretations/InterpretationLinks';
import { Sheet } from '@/components/ui/Sheet';
import type { ChartPoint } from '@/lib/domain/astrology';
import { listSubjectsOfPoint } from '@/lib/domain/readings/interpretations';
import { createPlacementSection } from '@/lib/features/chart/sections/details-section';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ChartSectionView } from '../section/ChartSectionView';
import { TermIntroduction } from './TermIntroduction';

interface Props {
  profileChart: ProfileChart;
  point: ChartPoint;
  onClose: () => void;
  footer?: ReactNode;
}

export function PointFactsSheet({ profileChart, point, onClose, footer }: Props): ReactElement {
  const locale = useLocale();
  const section = createPlacementSection(point);
  return (
    <Sheet title={section.getTitle(locale)} onClose={onClose} footer={footer}>
      <TermIntroduction term={point}>
        <BodyGlyph body={point} />
      </TermIntroduction>
      <ChartSectionView section={section} profileChart={profileChart} />
      <InterpretationLinks
        profileId={profileChart.profile.id}
        subjects={listSubjectsOfPoint(profileChart.chartWindow, point)}
      />
      {point !== 'ascendant' && <PlanetCondition profileChart={profileChart} body={point} />}
    </Sheet>
  );
}
