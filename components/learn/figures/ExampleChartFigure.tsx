import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChartDiagram } from '@/components/diagram/ChartDiagram';
import { DefinitionSheet } from '@/components/glossary/DefinitionSheet';
import { Text } from '@/components/ui/Text';
import { SIGN_IDS } from '@/lib/domain/astrology/zodiac';
import type { DiagramContent, DiagramStyle } from '@/lib/domain/diagram';
import { getHouseId } from '@/lib/features/glossary/term-ids';

/** The articles on both chart styles describe this ascendant, Sun, Mercury and Moon. */
const EXAMPLE_CHART: DiagramContent = {
  ascendant: { sign: SIGN_IDS.indexOf('leo') },
  bodies: [
    { body: 'sun', sign: SIGN_IDS.indexOf('taurus') },
    { body: 'moon', sign: SIGN_IDS.indexOf('aquarius') },
    { body: 'mars', sign: SIGN_IDS.indexOf('cancer') },
    { body: 'mercury', sign: SIGN_IDS.indexOf('taurus') },
    { body: 'jupiter', sign: SIGN_IDS.indexOf('scorpio') },
    { body: 'venus', sign: SIGN_IDS.indexOf('aries') },
    { body: 'saturn', sign: SIGN_IDS.indexOf('capricorn') },
    { body: 'rahu', sign: SIGN_IDS.indexOf('gemini') },
    { body: 'ketu', sign: SIGN_IDS.indexOf('sagittarius') },
  ],
};

export function ExampleChartFigure({ chartStyle }: { chartStyle: DiagramStyle }): ReactElement {
  const { t } = useTranslation('learn');
  const [selectedHouse, setSelectedHouse] = useState<number | null>(null);
  return (
    <View className="w-full max-w-[420px] gap-2 self-center">
      <Text variant="label">{t('figures.chart.caption')}</Text>
      <ChartDiagram
        {...EXAMPLE_CHART}
        title={t('figures.chart.title')}
        fixedStyle={chartStyle}
        onPressHouse={setSelectedHouse}
      />
      {selectedHouse !== null && (
        <DefinitionSheet term={getHouseId(selectedHouse)} onClose={() => setSelectedHouse(null)} />
      )}
    </View>
  );
}
