import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconAction } from '@/components/ui/IconAction';
import { Text } from '@/components/ui/Text';
import type { Body } from '@/lib/domain/astrology/zodiac';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  body: Body;
  houses: number[];
  isUncertain: boolean;
  onClear?: () => void;
}

export function AspectCaption({ body, houses, isUncertain, onClear }: Props): ReactElement {
  const { t } = useTranslation('diagram');
  const { names, formatList } = useLocale();
  return (
    <View className="min-h-target flex-row items-center gap-3 rounded-control bg-accentTint pl-4">
      <View className="h-3 w-3 rotate-45 border-2 border-accent" />
      <Text className="flex-1 pb-1 pt-1.5">
        {t(isUncertain ? 'uncertainAspects' : 'aspects', {
          name: names.getBodyName(body),
          houses: formatList(houses.map(names.getOrdinal), 'and'),
          count: houses.length,
        })}
      </Text>
      {onClear && <IconAction icon="close-outline" label={t('hideAspects')} onPress={onClear} />}
    </View>
  );
}
