import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Text } from '@/components/ui/Text';
import { isExactWindow } from '@/lib/domain/astrology';
import type { DetailsRow } from '@/lib/features/chart/details-rows';
import type { ProfileChart } from '@/lib/features/chart/types';

import { ElementValue } from './ElementValue';

const ELEMENTS = ['sign', 'degree', 'nakshatra', 'pada', 'house', 'motion'] as const;

interface Props {
  profileChart: ProfileChart;
  row: DetailsRow;
}

export function PlacementFacts({ profileChart, row }: Props): ReactElement {
  const { t } = useTranslation('chart');
  return (
    <View>
      {ELEMENTS.filter((element) => row[element] !== null).map((element) => (
        <LabeledValue
          key={element}
          label={
            <GlossaryTerm
              term={element === 'motion' ? 'retrograde' : element}
              label={t(`elements.${element}`)}
              variant="muted"
            />
          }
          value={
            element === 'degree' ? (
              <Text variant={isExactWindow(profileChart.chartWindow) ? 'mono' : 'body'}>
                {row.degree}
              </Text>
            ) : (
              <ElementValue profileChart={profileChart} row={row} element={element} />
            )
          }
        />
      ))}
    </View>
  );
}
