import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartStudyScreen } from '@/components/analysis/ChartStudyScreen';

import { YogaSections } from './YogaSections';

export function YogasScreen(): ReactElement {
  const { t } = useTranslation('yogas');
  return (
    <ChartStudyScreen
      title={t('title')}
      rule={t('rule')}
      terms={['yoga', 'mahapurusha', 'kendra', 'house-ruler']}
    >
      {(profileChart) => <YogaSections profileChart={profileChart} />}
    </ChartStudyScreen>
  );
}
