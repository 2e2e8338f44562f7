import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RuleNote } from '@/components/analysis/RuleNote';
import { UncertainText } from '@/components/chart/UncertainText';
import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Text } from '@/components/ui/Text';
import type { Body } from '@/lib/domain/astrology';
import {
  buildConditionRows,
  describeConditionRule,
} from '@/lib/features/analysis/condition/condition-rows';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  profileChart: ProfileChart;
  body: Body;
}

export function PlanetCondition({ profileChart, body }: Props): ReactElement {
  const { t } = useTranslation('condition');
  const locale = useLocale();
  const rows = useMemo(
    () => buildConditionRows(profileChart.chartWindow, body, locale),
    [profileChart, body, locale],
  );
  return (
    <View className="pt-2">
      <Text variant="eyebrow" role="heading" aria-level={3}>
        {t('title')}
      </Text>
      {rows.map(({ label, term, text }) => (
        <LabeledValue
          key={label}
          label={<GlossaryTerm term={term} label={label} variant="muted" />}
          value={
            <UncertainText
              profileChart={profileChart}
              subject={t('subject', { name: locale.names.getBodyName(body), label })}
              uncertain={text}
            />
          }
        />
      ))}
      <RuleNote rule={describeConditionRule(body, locale)} />
    </View>
  );
}
