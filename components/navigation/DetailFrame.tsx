import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconAction } from '@/components/ui/IconAction';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { HeaderBar } from './HeaderBar';
import { navigateBack } from './open-route';

/** The header with Back around a screen that is pushed above the tabs. */
export function DetailFrame({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-1">
      <HeaderBar>
        <IconAction icon="arrow-back-outline" label={t('actions.back')} onPress={navigateBack} />
        <Text
          variant="title"
          className={mergeClasses('flex-1 py-2 pr-2', isLargeText && 'text-prose')}
        >
          {title}
        </Text>
      </HeaderBar>
      <View role="main" className="flex-1">
        {children}
      </View>
    </View>
  );
}
