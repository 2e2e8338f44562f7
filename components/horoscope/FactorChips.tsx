import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FactChip } from '@/components/ui/FactChip';
import { Text } from '@/components/ui/Text';
import type { EditorialReading } from '@/lib/domain/readings';
import { describeFactor } from '@/lib/features/horoscope/factor-labels';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { FactorSheet } from './FactorSheet';

/** One chip for each fact behind a reading. Each opens the fact beside the passage it selected. */
export function FactorChips({ reading }: { reading: EditorialReading }): ReactElement {
  const locale = useLocale();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const openPassage = openIndex !== null && reading.passages[openIndex];
  return (
    <View className="pb-1 pl-4 pr-2 pt-2">
      <Text variant="eyebrow" className="-mb-1">
        {locale.t('horoscope:factors.title')}
      </Text>
      <View className="flex-row flex-wrap gap-x-1.5">
        {reading.factors.map((factor, index) => {
          const fact = describeFactor(factor, reading.sign, 'short', locale);
          return (
            <FactChip
              key={fact}
              label={fact}
              aria-label={locale.t('horoscope:factors.chip', { fact })}
              onPress={() => setOpenIndex(index)}
            />
          );
        })}
      </View>
      {openPassage && (
        <FactorSheet reading={reading} passage={openPassage} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}
