import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** Draws a "?" after `children`. It belongs inside a `CandidatesButton`. */
export function UncertaintyMark({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation('chart');
  return (
    <View className="min-h-5 flex-row flex-wrap items-center gap-x-[3px]">
      {children}
      <View className="-top-0.5 min-w-[18px] items-center rounded-full border border-actionText bg-actionTint px-1">
        <Text variant="caption" className="top-0.5 font-strong leading-4 text-actionText">
          {t('uncertainty.mark')}
        </Text>
      </View>
    </View>
  );
}
