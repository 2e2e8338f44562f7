import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientCard } from '@/components/ui/GradientCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { EditorialReading } from '@/lib/domain/readings';
import { useLocale } from '@/lib/platform/settings/use-locale';

export function LuckyGuideCard({ reading }: { reading: EditorialReading }): ReactElement {
  const { t } = useTranslation('horoscope', { keyPrefix: 'luckyGuide' });
  const { names } = useLocale();
  return (
    <GradientCard>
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
      </View>
    </GradientCard>
  );
}
