import type { ReactElement } from 'react';

import { CalculationNote } from '../CalculationNote';
import { ChartStudyScreen } from '@/components/analysis/ChartStudyScreen';
import { describeYogaMethod } from '@/lib/features/analysis/yogas/yoga-frequency';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { YogaSections } from './YogaSections';

export function YogasScreen(): ReactElement {
  const locale = useLocale();
  return (
    <ChartStudyScreen
      title={locale.t('yogas:title')}
      terms={[
        'yoga',
        'mahapurusha',
        'raja-yoga',
        'viparita',
        'yoga-cancellation',
        'kala-sarpa',
        'kendra',
        'trikona',
        'house-ruler',
      ]}
    >
      {(profileChart) => (
        <>
          <YogaSections profileChart={profileChart} />
          <CalculationNote
            rule={describeYogaMethod(locale)}
            options={profileChart.chartWindow.options}
          />
        </>
      )}
    </ChartStudyScreen>
  );
}
