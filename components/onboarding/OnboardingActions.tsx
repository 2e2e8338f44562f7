import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { updateSettings } from '@/lib/platform/settings/settings-store';

function continueAsGuest(): void {
  void updateSettings({ hasOnboarded: true });
  router.replace('/profiles');
}

/** Opens Account above Profiles, so that Back from it leads into the app. */
function openSignIn(): void {
  continueAsGuest();
  router.push('/account?from=onboarding');
}

export function OnboardingActions(): ReactElement {
  const { t } = useTranslation(['profiles', 'common']);
  return (
    <View className="gap-2 border-t border-border pt-3">
      <Text variant="caption" className="mb-1">
        {t('common:disclaimer')}
      </Text>
      <Button label={t('onboarding.continueAsGuest')} onPress={continueAsGuest} />
      <Button variant="secondary" label={t('onboarding.signIn')} onPress={openSignIn} />
    </View>
  );
}
