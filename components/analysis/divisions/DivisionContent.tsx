import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartSectionView } from '@/components/chart/section/ChartSectionView';
import { ChartDiagram } from '@/components/diagram/ChartDiagram';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { resolveDivision, type Division } from '@/lib/domain/astrology';
import { buildNatalDiagram } from '@/lib/domain/diagram';
import { createDivisionSection } from '@/lib/features/analysis/divisions/division-section';
import { getDivisionLabel } from '@/lib/features/analysis/divisions/division-text';
import { buildDivisionDiagram } from '@/lib/features/analysis/divisions/divisional-chart';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useChoice } from '@/lib/platform/settings/use-choice';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { AscendantNotice } from './AscendantNotice';
import { DiagramComparison } from './DiagramComparison';

/** The division that is the birth chart itself. */
const RASHI = 1;

interface Props {
  profileChart: ProfileChart;
  division: Division;
}

export function DivisionContent({ profileChart, division }: Props): ReactElement {
  const { t } = useTranslation(['divisions', 'chart']);
  const locale = useLocale();
  const [isComparing, setIsComparing] = useChoice('comparesDivision');
  const { chartWindow } = profileChart;
  // The compiler would recompute this whenever `isComparing` changes.
  const resolved = useMemo(() => resolveDivision(chartWindow, division), [chartWindow, division]);
  const diagram = buildDivisionDiagram(chartWindow, resolved);
  const natalDiagram = diagram && division !== RASHI ? buildNatalDiagram(chartWindow) : null;
  const section = createDivisionSection(division, resolved);
  const title = getDivisionLabel(division, locale);
  const hasTwoDiagrams = isComparing && diagram !== null && natalDiagram !== null;
  return (
    <>
      {hasTwoDiagrams && (
        <DiagramComparison
          diagrams={[
            { title: t('chart:diagram.title'), content: natalDiagram },
            { title, content: diagram },
          ]}
        />
      )}
      <TwoColumns
        start={
          <>
            {diagram && !hasTwoDiagrams && (
              <ChartDiagram title={title} legend="marks" {...diagram} />
            )}
            <AscendantNotice profileChart={profileChart} resolved={resolved} />
            {natalDiagram && (
              <RowGroup>
                <SwitchRow label={t('compare')} value={isComparing} onChange={setIsComparing} />
              </RowGroup>
            )}
          </>
        }
        end={
          <>
            {hasTwoDiagrams && (
              <Text variant="eyebrow" role="heading" aria-level={2}>
                {section.getTitle(locale)}
              </Text>
            )}
            <ChartSectionView isHalfWidth section={section} profileChart={profileChart} />
          </>
        }
      />
    </>
  );
}
