import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenList } from '@/components/ui/ScreenList';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import type { BirthProfile } from '@/lib/contract/records';
import { findNextProfileId } from '@/lib/features/profiles/next-profile';
import { useActiveProfile, useBirthProfiles } from '@/lib/features/profiles/use-birth-profiles';
import { loadNextPage } from '@/lib/platform/query/use-local-pages';
import { updateSettings } from '@/lib/platform/settings/settings-store';
import { MIN_SCREEN_WIDTHS } from '@/lib/platform/theme/tokens';

import { DeleteProfileSheet } from './DeleteProfileSheet';
import { FirstProfilePrompt } from './FirstProfilePrompt';
import { ProfileListItem } from './ProfileListItem';

/** Cancels the padding of the outer cells. */
const GRID_ROW_STYLE = { marginHorizontal: -6 };

export function ProfileListScreen(): ReactElement {
  const { t } = useTranslation('profiles');
  const columnCount = useWindowDimensions().width >= MIN_SCREEN_WIDTHS.md ? 2 : 1;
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
      <ScreenList
        // FlatList cannot change `numColumns` while mounted.
        key={columnCount}
        numColumns={columnCount}
        columnWrapperStyle={columnCount > 1 ? GRID_ROW_STYLE : undefined}
        width="page"
        data={profiles}
        initialNumToRender={6}
        windowSize={5}
        onEndReached={() => loadNextPage(profilesQuery)}
        renderItem={({ item: profile }) => (
          <View className="mt-3 md:w-1/2 md:px-[6px]">
            <ProfileListItem
              profile={profile}
              isActive={profile.id === activeProfileId}
              onDelete={setProfileToDelete}
            />
          </View>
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
