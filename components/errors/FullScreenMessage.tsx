import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Wordmark } from '@/components/branding/Wordmark';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { ThemeScope } from '@/components/ui/ThemeScope';

/** Depends on no provider, so that it also renders when start-up has failed. */
export function FullScreenMessage({
  children,
  ...props
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  const { t } = useTranslation();
  useEffect(() => hideSplashScreen(), []);
  return (
    <ThemeScope>
      <ScrollView
        role="main"
        className="bg-page"
        contentContainerClassName="grow justify-center px-gutter py-16"
      >
        <View className="w-full max-w-sheet gap-6 self-center">
          <View role="heading" aria-label={t('app.name')} className="items-center">
            <Wordmark />
          </View>
          <EmptyState {...props} />
          {children ? <View className="gap-2">{children}</View> : null}
        </View>
      </ScrollView>
    </ThemeScope>
  );
}
