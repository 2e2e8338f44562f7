import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartStudyScreen } from '@/components/analysis/ChartStudyScreen';
import { useChoice } from '@/lib/platform/settings/use-choice';

import { DivisionContent } from './DivisionContent';
import { DivisionPicker } from './DivisionPicker';

export function DivisionsScreen(): ReactElement {
  const { t } = useTranslation('divisions');
  const [division, setDivision] = useChoice('division');
  return (
    <ChartStudyScreen title={t('title')} terms={['divisional-chart', 'navamsa', 'vargottama']}>
      {(profileChart) => (
        <>
          <DivisionPicker
            chartWindow={profileChart.chartWindow}
            value={division}
            onChange={setDivision}
          />
          <DivisionContent profileChart={profileChart} division={division} />
        </>
      )}
    </ChartStudyScreen>
  );
}
