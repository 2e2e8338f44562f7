import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartStudyScreen } from '@/components/analysis/ChartStudyScreen';

import { AshtakavargaContent } from './AshtakavargaContent';

export function AshtakavargaScreen(): ReactElement {
  const { t } = useTranslation('ashtakavarga');
  return (
    <ChartStudyScreen title={t('title')} terms={['ashtakavarga', 'sarvashtakavarga', 'bindu']}>
      {(profileChart) => <AshtakavargaContent profileChart={profileChart} />}
    </ChartStudyScreen>
  );
}
