import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnswerControl } from '@/components/journal/AnswerControl';
import { SharePassageButton } from '@/components/picture/SharePassageButton';
import { GradientCard } from '@/components/ui/GradientCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { EditorialReading, ReadingKey } from '@/lib/domain/readings';
import { buildReadingPath } from '@/lib/features/horoscope/horoscope-params';
import { formatReadingTitle } from '@/lib/features/horoscope/reading-labels';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  readingKey: ReadingKey;
  reading: EditorialReading;
}

export function LuckyGuideCard({ readingKey, reading }: Props): ReactElement {
  const { t } = useTranslation('horoscope', { keyPrefix: 'luckyGuide' });
  const locale = useLocale();
  const { names } = locale;
  const title = t('fullTitle', { reading: formatReadingTitle(readingKey, locale) });
  return (
    <GradientCard contentClassName="pb-1">
      <View>
        <View className="flex-row items-center gap-2">
          <Text variant="heading" className="flex-1 text-onHero">
            {t('title')}
          </Text>
          <Icon name="sparkles-outline" color="onHeroAccent" />
        </View>
        <Text variant="caption" className="text-onHero">
          {t('note')}
        </Text>
      </View>
      <View className="gap-1">
        <Text variant="eyebrow" className="text-onHeroAccent">
          {t('intention')}
        </Text>
        <Text className="font-strong text-title text-onHero">{reading.luckyIntention}</Text>
      </View>
      <View className="gap-1">
        <Text variant="eyebrow" className="text-onHeroAccent">
          {t('color')}
        </Text>
        <View className="flex-row items-center gap-2">
          <View
            className="h-7 w-7 rounded-full border-2 border-onHero"
            style={{ backgroundColor: reading.luckyColorHex }}
          />
          <View className="flex-1">
            <Text variant="prose" className="text-onHero">
              {reading.luckyColor}
            </Text>
            <Text variant="caption" className="text-onHero">
              {t(`colorReasons.${reading.period}`, { body: names.getBodyName(reading.colorRuler) })}
            </Text>
          </View>
        </View>
      </View>
      <View className="gap-1">
        <Text variant="eyebrow" className="text-onHeroAccent">
          {t('prompt')}
        </Text>
        <Text variant="prose" className="text-onHero">
          {reading.prompt}
        </Text>
        <AnswerControl
          isOnHero
          refId={buildReadingPath(readingKey)}
          title={title}
          question={reading.prompt}
        >
          <SharePassageButton
            isOnHero
            subject={title}
            headline={reading.luckyIntention}
            text={t('colorLine', { color: reading.luckyColor })}
            question={reading.prompt}
            note={t('note')}
          />
        </AnswerControl>
      </View>
    </GradientCard>
  );
}
