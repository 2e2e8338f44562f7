import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ImportChartsButton } from '@/components/chart-files/ChartFileButtons';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenList } from '@/components/ui/ScreenList';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import type { BirthProfile } from '@/lib/contract/records';
import { findNextProfileId } from '@/lib/features/profiles/next-profile';
import { useActiveProfile } from '@/lib/features/profiles/use-birth-profiles';
import { useProfileLibrary } from '@/lib/features/profiles/use-profile-library';
import { useUserId } from '@/lib/platform/session/session-store';
import { updateSettings } from '@/lib/platform/settings/settings-store';
import { MIN_SCREEN_WIDTHS } from '@/lib/platform/theme/tokens';

import { DeleteProfileSheet } from './DeleteProfileSheet';
import { FirstProfilePrompt } from './FirstProfilePrompt';
import { LibraryHeader } from './library/LibraryHeader';
import { NoMatchingProfiles } from './library/NoMatchingProfiles';
import { ProfileListItem } from './library/ProfileListItem';

/** Cancels the padding of the outer cells. */
const GRID_ROW_STYLE = { marginHorizontal: -6 };

function ProfileListContent(): ReactElement {
  const { t } = useTranslation('profiles');
  const columnCount = useWindowDimensions().width >= MIN_SCREEN_WIDTHS.md ? 2 : 1;
  const library = useProfileLibrary();
  const { profiles } = library;
  const activeProfile = useActiveProfile().data;
  const activeProfileId = activeProfile?.id;
  const isLibraryEmpty = activeProfile === null;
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
        windowSize={3}
        onEndReached={library.loadMore}
        renderItem={({ item: profile }) => (
          <View className="mt-2 md:w-1/2 md:px-[6px]">
            <ProfileListItem
              profile={profile}
              isActive={profile.id === activeProfileId}
              onDelete={setProfileToDelete}
            />
          </View>
        )}
        ListHeaderComponent={
          isLibraryEmpty ? (
            <ScreenTitle title={t('list.title')} />
          ) : (
            <LibraryHeader library={library} />
          )
        }
        ListEmptyComponent={
          <View className="mt-3 gap-2">
            <QueryContent query={library.query}>
              {() =>
                isLibraryEmpty ? <FirstProfilePrompt /> : <NoMatchingProfiles library={library} />
              }
            </QueryContent>
            {isLibraryEmpty && <ImportChartsButton />}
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

/** The tab stays mounted, so the key clears one owner's filters before the next owner sees them. */
export function ProfileListScreen(): ReactElement {
  const userId = useUserId();
  return <ProfileListContent key={userId} />;
}
