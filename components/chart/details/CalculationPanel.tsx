import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import { CALCULATION_SECTION } from '@/lib/features/chart/sections/calculation-section';
import type { ProfileChart } from '@/lib/features/chart/types';

import { SectionDisclosure } from '../section/SectionDisclosure';

export function CalculationPanel({ profileChart }: { profileChart: ProfileChart }): ReactElement {
  const { t } = useTranslation('chart');
  return (
    <SectionDisclosure
      icon="calculator-outline"
      section={CALCULATION_SECTION}
      profileChart={profileChart}
    >
      <Button
        variant="secondary"
        label={t('calculation.openSettings')}
        onPress={() => openRoute('/settings')}
        className="md:self-start"
      />
    </SectionDisclosure>
  );
}
