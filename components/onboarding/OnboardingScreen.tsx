import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useScreenContentStyle } from '@/components/ui/use-screen-content-style';
import { updateSettings } from '@/lib/settings/settings-store';

import { OnboardingHero } from './OnboardingHero';

const HIGHLIGHTS = [
  { key: 'chart', icon: 'planet-outline' },
  { key: 'uncertainty', icon: 'time-outline' },
  { key: 'privacy', icon: 'lock-closed-outline' },
] as const;

function continueAsGuest(): void {
  void updateSettings({ hasOnboarded: true });
  router.replace('/profiles');
}

/** Opens Account above Profiles, so that Back from it leads into the app. */
function openSignIn(): void {
  continueAsGuest();
  router.push('/account');
}

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation(['profiles', 'common']);
  const insets = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1" style={{ paddingTop: insets.top }}>
      <ScrollView
        contentContainerStyle={[
          useScreenContentStyle('page'),
          { flexGrow: 1, justifyContent: 'center' },
        ]}
      >
        <View className="grow gap-5 md:grow-0 md:flex-row md:gap-10 md:px-8">
          <View className="grow md:flex-1">
            <OnboardingHero />
          </View>
          <View className="gap-4 md:flex-1 md:gap-6 md:py-6">
            {HIGHLIGHTS.map(({ key, icon }) => (
              <View key={key} className="flex-row gap-3">
                <View className="h-[40px] w-[40px] items-center justify-center rounded-full bg-accentTint">
                  <Icon name={icon} />
                </View>
                <View className="flex-1">
                  <Text variant="subheading">{t(`onboarding.${key}.title`)}</Text>
                  <Text variant="muted">{t(`onboarding.${key}.text`)}</Text>
                </View>
              </View>
            ))}
            <Text variant="caption" className="border-t border-border pt-3">
              {t('common:disclaimer')}
            </Text>
            <View className="gap-2">
              <Button label={t('onboarding.continueAsGuest')} onPress={continueAsGuest} />
              <Button variant="secondary" label={t('onboarding.signIn')} onPress={openSignIn} />
            </View>
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
