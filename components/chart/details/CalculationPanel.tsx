import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import { Disclosure } from '@/components/ui/Disclosure';
import { LabeledValue } from '@/components/ui/LabeledValue';
import {
  buildCalculationFacts,
  type CalculationFact,
} from '@/lib/features/chart/calculation-facts';
import type { ProfileChart } from '@/lib/features/chart/types';
import type { TermId } from '@/lib/features/glossary/term-ids';
import { useLocale } from '@/lib/platform/settings/use-locale';

const FACT_TERMS: Partial<Record<CalculationFact['id'], TermId>> = {
  offset: 'utc-offset',
  zodiac: 'sidereal',
  ayanamsa: 'ayanamsa',
  houses: 'whole-sign-houses',
  node: 'lunar-nodes',
  dashaYear: 'dasha-year',
};

export function CalculationPanel({ profileChart }: { profileChart: ProfileChart }): ReactElement {
  const { t } = useTranslation('chart');
  const locale = useLocale();
  return (
    <Disclosure
      icon="calculator-outline"
      label={t('calculation.title')}
      description={t('calculation.description')}
    >
      <View>
        {buildCalculationFacts(profileChart, locale).map(({ id, label, value }) => {
          const term = FACT_TERMS[id];
          return (
            <View key={id} className="min-h-target justify-center">
              <LabeledValue
                label={term ? <GlossaryTerm term={term} label={label} variant="muted" /> : label}
                value={value}
              />
            </View>
          );
        })}
      </View>
      <Button
        variant="secondary"
        label={t('calculation.openSettings')}
        onPress={() => openRoute('/settings')}
        className="md:self-start"
      />
    </Disclosure>
  );
}
