import { useMemo, type ReactElement } from 'react';

import { ChartDiagram } from '@/components/diagram/ChartDiagram';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { resolveDivision, type Division } from '@/lib/astrology';
import type { ProfileChart } from '@/lib/chart/types';
import { getDivisionLabel } from '@/lib/divisions/division-text';
import { buildDivisionDiagram } from '@/lib/divisions/divisional-chart';

import { AscendantNotice } from './AscendantNotice';
import { DivisionTable } from './DivisionTable';

interface Props {
  profileChart: ProfileChart;
  division: Division;
}

export function DivisionContent({ profileChart, division }: Props): ReactElement {
  const { window } = profileChart;
  const resolved = useMemo(() => resolveDivision(window, division), [window, division]);
  const diagram = buildDivisionDiagram(window, resolved);
  return (
    <TwoColumns
      start={
        <>
          {diagram && (
            <ChartDiagram title={getDivisionLabel(division)} legend="marks" {...diagram} />
          )}
          <AscendantNotice profileChart={profileChart} resolved={resolved} />
        </>
      }
      end={<DivisionTable profileChart={profileChart} division={division} resolved={resolved} />}
    />
  );
}
