import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { TaravaliMark } from './TaravaliMark';

/** The mark with the two-tone name. As a logo, it keeps its size when text is enlarged. */
export function Wordmark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('app.name')}
      className="flex-row items-center gap-[10px]"
    >
      <TaravaliMark size={38} />
      <Text
        allowFontScaling={false}
        className="pt-[3px] font-strong text-[20px] leading-[26px] text-foreground"
      >
        <NativeText className="text-accent">{t('app.nameStart')}</NativeText>
        {t('app.nameEnd')}
      </Text>
    </View>
  );
}
