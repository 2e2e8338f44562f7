import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

export function OtherDateNotice(): ReactElement {
  const { t } = useTranslation('horoscope');
  return (
    <View className="flex-row flex-wrap items-center justify-between rounded-card bg-accentTint pl-3 pr-1">
      <Text className="pt-[2px]">{t('otherDate')}</Text>
      <Button
        variant="plain"
        label={t('backToToday')}
        onPress={() => router.setParams({ sign: undefined, period: 'day', date: undefined })}
      />
    </View>
  );
}
