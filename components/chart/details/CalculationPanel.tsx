import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import { CALCULATION_SECTION } from '@/lib/features/chart/sections/calculation-section';
import type { ProfileChart } from '@/lib/features/chart/types';

import { SectionDisclosure } from '../section/SectionDisclosure';

export function CalculationPanel({ profileChart }: { profileChart: ProfileChart }): ReactElement {
  const { t } = useTranslation(['chart', 'printout']);
  return (
    <SectionDisclosure
      icon="calculator-outline"
      section={CALCULATION_SECTION}
      profileChart={profileChart}
    >
      <View className="gap-2 md:flex-row">
        <Button label={t('printout:title')} onPress={() => openRoute('/printout')} />
        <Button
          variant="secondary"
          label={t('calculation.openSettings')}
          onPress={() => openRoute('/settings')}
        />
      </View>
    </SectionDisclosure>
  );
}
