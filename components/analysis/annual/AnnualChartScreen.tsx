import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartStudyScreen } from '@/components/analysis/ChartStudyScreen';
import { ChartSectionView } from '@/components/chart/section/ChartSectionView';
import { findSolarAge } from '@/lib/domain/astrology/annual-chart';
import { createAnnualSection } from '@/lib/features/analysis/annual/annual-section';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useDeviceNoon } from '@/lib/platform/clock/use-device-noon';

import { YearPicker } from './YearPicker';

function AnnualChartContent({ profileChart }: { profileChart: ProfileChart }): ReactElement {
  const runningAge = findSolarAge(profileChart.chartWindow, useDeviceNoon());
  const [selectedAge, setSelectedAge] = useState<number | null>(null);
  const age = selectedAge ?? runningAge;
  const section = createAnnualSection(age);
  return (
    <>
      <YearPicker
        birthYear={Number(profileChart.profile.birthDate.slice(0, 4))}
        age={age}
        runningAge={runningAge}
        onChange={setSelectedAge}
      />
      <ChartSectionView section={section} profileChart={profileChart} />
    </>
  );
}

export function AnnualChartScreen(): ReactElement {
  const { t } = useTranslation('annual');
  return (
    <ChartStudyScreen title={t('title')} terms={['annual-chart', 'solar-return', 'muntha']}>
      {(profileChart) => (
        // The key discards a selected age when the birth date changes.
        <AnnualChartContent key={profileChart.profile.birthDate} profileChart={profileChart} />
      )}
    </ChartStudyScreen>
  );
}
