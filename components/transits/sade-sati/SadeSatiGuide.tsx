import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CalculationNote } from '@/components/analysis/CalculationNote';
import { AnswerControl } from '@/components/journal/AnswerControl';
import { SharePassageButton } from '@/components/picture/SharePassageButton';
import { SourceBadge } from '@/components/saved/SourceBadge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SADE_SATI_PHASES } from '@/lib/domain/astrology/sade-sati';
import { useCalculationOptions } from '@/lib/platform/settings/settings-store';

function PhasePassage({ phase }: { phase: (typeof SADE_SATI_PHASES)[number] }): ReactElement {
  const { t } = useTranslation('transits');
  const { name, meaning, question } = t(`sadeSati.phases.${phase}`, { returnObjects: true });
  const title = t('sadeSati.phaseTitle', { phase: name });
  return (
    <View className="-mb-2">
      <Text variant="label">{name}</Text>
      <Text variant="muted">{meaning}</Text>
      <Text>{question}</Text>
      <AnswerControl
        refId={`/transits?tab=sade-sati&phase=${phase}`}
        title={title}
        question={question}
      >
        <SharePassageButton
          subject={title}
          headline={t('sadeSati.guideTitle')}
          text={meaning}
          question={question}
        />
      </AnswerControl>
    </View>
  );
}

export function SadeSatiGuide(): ReactElement {
  const { t } = useTranslation(['transits', 'chart']);
  const { ayanamsa } = useCalculationOptions();
  return (
    <>
      <Card className="pb-3">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="heading">{t('sadeSati.guideTitle')}</Text>
          <SourceBadge source="editorial" />
        </View>
        <Text>{t('sadeSati.introduction')}</Text>
        {SADE_SATI_PHASES.map((phase) => (
          <PhasePassage key={phase} phase={phase} />
        ))}
      </Card>
      <CalculationNote rule={t('sadeSati.rule', { ayanamsa: t(`chart:ayanamsas.${ayanamsa}`) })} />
    </>
  );
}
