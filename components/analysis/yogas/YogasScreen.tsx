import type { ReactElement } from 'react';

import { ChartStudyScreen } from '@/components/analysis/ChartStudyScreen';
import { describeYogaMethod } from '@/lib/features/analysis/yogas/yoga-frequency';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { YogaSections } from './YogaSections';

export function YogasScreen(): ReactElement {
  const locale = useLocale();
  return (
    <ChartStudyScreen
      title={locale.t('yogas:title')}
      rule={describeYogaMethod(locale)}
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
      {(profileChart) => <YogaSections profileChart={profileChart} />}
    </ChartStudyScreen>
  );
}
