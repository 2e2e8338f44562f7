import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FirstProfilePrompt } from '@/components/profiles/FirstProfilePrompt';
import { ProfilePickerSheet } from '@/components/profiles/picker/ProfilePickerSheet';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useActiveProfile } from '@/lib/features/profiles/use-birth-profiles';
import { updateSettings } from '@/lib/platform/settings/settings-store';

import { openRoute } from './open-route';

export function ProfileSwitcherSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const activeProfile = useActiveProfile().data;

  function closeAndOpenRoute(href: Href): void {
    onClose();
    openRoute(href);
  }

  if (activeProfile === null) {
    return (
      <Sheet title={t('profileSwitcher.open')} onClose={onClose}>
        <FirstProfilePrompt />
      </Sheet>
    );
  }

  const actions = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="max-w-full grow"
        variant="secondary"
        label={t('profileSwitcher.manage')}
        onPress={() => closeAndOpenRoute('/profiles')}
      />
      <Button
        className="max-w-full grow"
        label={t('profileSwitcher.add')}
        onPress={() => closeAndOpenRoute('/profile/new')}
      />
    </View>
  );
  return (
    <ProfilePickerSheet
      title={t('profileSwitcher.open')}
      selectedId={activeProfile?.id}
      footer={actions}
      onSelect={({ id }) => updateSettings({ activeProfileId: id })}
      onClose={onClose}
    />
  );
}
