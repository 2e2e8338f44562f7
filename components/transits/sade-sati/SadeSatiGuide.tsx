import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RuleNote } from '@/components/analysis/RuleNote';
import { SourceBadge } from '@/components/saved/SourceBadge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SADE_SATI_PHASES } from '@/lib/domain/astrology/sade-sati';
import { useCalculationOptions } from '@/lib/platform/settings/settings-store';

export const SadeSatiGuide = memo(function SadeSatiGuide(): ReactElement {
  const { t } = useTranslation(['transits', 'chart']);
  const { ayanamsa } = useCalculationOptions();
  return (
    <>
      <Card>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="heading">{t('sadeSati.guideTitle')}</Text>
          <SourceBadge source="editorial" />
        </View>
        <Text>{t('sadeSati.introduction')}</Text>
        {SADE_SATI_PHASES.map((phase) => (
          <View key={phase} accessible>
            <Text variant="label">{t(`sadeSati.phases.${phase}.name`)}</Text>
            <Text variant="muted">{t(`sadeSati.phases.${phase}.meaning`)}</Text>
          </View>
        ))}
      </Card>
      <RuleNote rule={t('sadeSati.rule', { ayanamsa: t(`chart:ayanamsas.${ayanamsa}`) })} />
    </>
  );
});
