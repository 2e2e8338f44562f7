import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { useScreenContentStyle } from '@/components/ui/use-screen-content-style';
import type { BirthProfile } from '@/lib/contract/records';
import { findNextProfileId } from '@/lib/profiles/next-profile';
import { useActiveProfile, useBirthProfiles } from '@/lib/profiles/use-birth-profiles';
import { loadNextPage } from '@/lib/query/use-local-pages';
import { updateSettings } from '@/lib/settings/settings-store';

import { DeleteProfileSheet } from './DeleteProfileSheet';
import { FirstProfilePrompt } from './FirstProfilePrompt';
import { ProfileListItem } from './ProfileListItem';

export function ProfileListScreen(): ReactElement {
  const { t } = useTranslation('profiles');
  const profilesQuery = useBirthProfiles();
  const profiles = profilesQuery.data ?? [];
  const activeProfileId = useActiveProfile().data?.id;
  const [profileToDelete, setProfileToDelete] = useState<BirthProfile | null>(null);

  function finishDeletion(profileId: string): void {
    if (profileId === activeProfileId) {
      void updateSettings({ activeProfileId: findNextProfileId(profiles, profileId) });
    }
    setProfileToDelete(null);
  }

  return (
    <>
      <FlatList
        contentContainerStyle={useScreenContentStyle()}
        data={profiles}
        initialNumToRender={6}
        windowSize={5}
        onEndReached={() => loadNextPage(profilesQuery)}
        renderItem={({ item: profile }) => (
          <ProfileListItem
            profile={profile}
            isActive={profile.id === activeProfileId}
            onDelete={setProfileToDelete}
          />
        )}
        ListHeaderComponent={
          profiles.length === 0 ? (
            <ScreenTitle title={t('list.title')} />
          ) : (
            <ScreenTitle title={t('list.title')} subtitle={t('list.subtitle')}>
              <Button
                icon="add-outline"
                label={t('list.add')}
                aria-label={t('list.addProfile')}
                onPress={() => openRoute('/profile/new')}
              />
            </ScreenTitle>
          )
        }
        ListEmptyComponent={
          <View className="mt-3">
            <QueryContent query={profilesQuery}>{() => <FirstProfilePrompt />}</QueryContent>
          </View>
        }
      />
      {profileToDelete && (
        <DeleteProfileSheet
          profile={profileToDelete}
          onDeleted={() => finishDeletion(profileToDelete.id)}
          onCancel={() => setProfileToDelete(null)}
        />
      )}
    </>
  );
}
