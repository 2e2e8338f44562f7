import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoicePressable } from '@/components/ui/ChoicePressable';
import { DraggableScrollView } from '@/components/ui/DraggableScrollView';
import { Icon } from '@/components/ui/Icon';
import { ROW_CLASSES } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import {
  DIVISIONS,
  findAscendantInterval,
  NAVAMSA,
  type ChartWindow,
  type Division,
} from '@/lib/domain/astrology';
import {
  describeAscendantInterval,
  getDivisionLabel,
} from '@/lib/features/analysis/divisions/division-text';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

const LISTED_DIVISIONS: Division[] = [
  NAVAMSA,
  ...DIVISIONS.filter((division) => division !== NAVAMSA),
];

export interface DivisionChoiceProps {
  chartWindow: ChartWindow;
  value: Division;
  onChange: (division: Division) => void;
}

export function DivisionRadioList({
  chartWindow,
  value,
  onChange,
}: DivisionChoiceProps): ReactElement {
  const { t } = useTranslation('divisions');
  const locale = useLocale();
  return (
    <DraggableScrollView role="radiogroup" aria-label={t('title')}>
      {LISTED_DIVISIONS.map((division) => (
        <ChoicePressable
          key={division}
          role="radio"
          aria-checked={division === value}
          onPress={() => onChange(division)}
          className={mergeClasses(ROW_CLASSES, 'border-b border-border')}
        >
          <View className="flex-1">
            <Text variant="label">{getDivisionLabel(division, locale)}</Text>
            <Text>{t(`charts.${division}.topic`)}</Text>
            {chartWindow.hasBirthTime && (
              <Text variant="caption">
                {describeAscendantInterval(findAscendantInterval(chartWindow, division), locale)}
              </Text>
            )}
          </View>
          {division === value && <Icon name="checkmark-circle" size={22} />}
        </ChoicePressable>
      ))}
    </DraggableScrollView>
  );
}
