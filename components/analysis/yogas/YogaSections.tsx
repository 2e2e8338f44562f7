import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SourceBadge } from '@/components/saved/SourceBadge';
import { Disclosure } from '@/components/ui/Disclosure';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import {
  resolveYogas,
  YOGA_IDS,
  type ResolvedYoga,
  type YogaId,
} from '@/lib/domain/astrology/classical/yogas';
import { describeYogaFrequency } from '@/lib/features/analysis/yogas/yoga-frequency';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { YogaCard } from './YogaCard';

interface CardSectionProps {
  title: string;
  yogas: ResolvedYoga[];
  profileChart: ProfileChart;
}

function YogaCardSection({ title, yogas, profileChart }: CardSectionProps): ReactElement | null {
  if (yogas.length === 0) return null;
  return (
    <View className="gap-3 pt-1">
      <Text variant="eyebrow" role="heading" aria-level={2}>
        {title}
      </Text>
      <View className="gap-3 md:flex-row md:flex-wrap">
        {yogas.map((yoga) => (
          <YogaCard key={yoga.id} yoga={yoga} profileChart={profileChart} />
        ))}
      </View>
    </View>
  );
}

function YogaRuleSection({ title, ids }: { title: string; ids: YogaId[] }): ReactElement | null {
  const { t } = useTranslation('yogas');
  const locale = useLocale();
  if (ids.length === 0) return null;
  return (
    <Disclosure label={title} description={t('count', { count: ids.length })}>
      {ids.map((id) => (
        <View key={id} accessible>
          <Text variant="label">{t(`definitions.${id}.name`)}</Text>
          <Text variant="muted">{t(`definitions.${id}.rule`)}</Text>
          <Text variant="caption">{describeYogaFrequency(id, locale)}</Text>
        </View>
      ))}
    </Disclosure>
  );
}

export function YogaSections({ profileChart }: { profileChart: ProfileChart }): ReactElement {
  const { t } = useTranslation('yogas');
  const yogas = resolveYogas(profileChart.chartWindow);
  const filterYogas = (status: ResolvedYoga['status']): ResolvedYoga[] =>
    yogas.filter((yoga) => yoga.status === status);
  const absentIds = filterYogas('absent').map((yoga) => yoga.id);
  const uncheckedIds = YOGA_IDS.filter((id) => !yogas.some((yoga) => yoga.id === id));
  return (
    <>
      <View className="items-start gap-2">
        <SourceBadge source="editorial" />
        <Text>{t('introduction')}</Text>
      </View>
      {absentIds.length === yogas.length && <Notice message={t('noneFormed')} />}
      {(['formed', 'possible', 'cancelled'] as const).map((status) => (
        <YogaCardSection
          key={status}
          title={t(`sections.${status}`)}
          yogas={filterYogas(status)}
          profileChart={profileChart}
        />
      ))}
      <YogaRuleSection title={t('sections.unchecked')} ids={uncheckedIds} />
      <YogaRuleSection title={t('sections.absent')} ids={absentIds} />
    </>
  );
}
