import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Announcement } from '@/components/ui/Announcement';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenList } from '@/components/ui/ScreenList';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { SearchInput } from '@/components/ui/SearchInput';
import type { EntryDraft } from '@/lib/features/journal/entry-draft';
import {
  ENTRY_FILTERS,
  type EntryFilter,
  type JournalEntry,
} from '@/lib/features/journal/journal-entry';
import { useJournalList } from '@/lib/features/journal/use-journal-list';
import { useActiveProfile } from '@/lib/features/profiles/use-birth-profiles';
import { useUserId } from '@/lib/platform/session/session-store';

import { AddEventButton } from './AddEventButton';
import { DeleteEntrySheet } from './DeleteEntrySheet';
import { DraftList } from './DraftList';
import { EmptyJournal } from './EmptyJournal';
import { EntryCard } from './EntryCard';
import { EntrySheet } from './EntrySheet';

function JournalContent(): ReactElement {
  const { t } = useTranslation('journal');
  const { data: profile } = useActiveProfile();
  const [filter, setFilter] = useState<EntryFilter>('all');
  const [searchText, setSearchText] = useState('');
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const query = useDeferredValue(searchText.trim());
  const entries = useJournalList({ filter, query, isSearchFocused });
  // The sheets are outside the list, which unmounts a card that scrolls away or stops matching.
  const [openDraft, setOpenDraft] = useState<EntryDraft | null>(null);
  const [entryToDelete, setEntryToDelete] = useState<JournalEntry | null>(null);

  const isJournalEmpty = filter === 'all' && query === '' && entries.data?.length === 0;

  function clearFilters(): void {
    setSearchText('');
    setFilter('all');
  }

  const header = (
    <View className="gap-2">
      <ScreenTitle title={t('title')}>
        {profile && (
          <AddEventButton
            profileId={profile.id}
            variant="plain"
            className="-mr-2 max-w-full gap-1"
          />
        )}
      </ScreenTitle>
      {!isJournalEmpty && (
        <>
          <SearchInput
            label={t('search.label')}
            value={searchText}
            onChangeText={setSearchText}
            onFocus={() => setIsSearchFocused(true)}
            onBlur={() => setIsSearchFocused(false)}
          />
          <ChipGroup
            role="tab"
            label={t('filters.label')}
            options={ENTRY_FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      )}
      {query === '' && <DraftList onOpen={setOpenDraft} />}
    </View>
  );
  const emptyState = query ? (
    <EmptyState
      icon="search-outline"
      title={t('search.emptyTitle')}
      message={t('search.emptyMessage')}
      action={{ label: t('search.emptyAction'), onPress: clearFilters }}
    />
  ) : (
    <EmptyJournal filter={filter} hasProfile={profile !== null} />
  );
  const matches = query ? entries.data : undefined;

  return (
    <>
      <ScreenList
        data={entries.data}
        renderItem={({ item }) => (
          <EntryCard entry={item} onEdit={setOpenDraft} onDelete={setEntryToDelete} />
        )}
        initialNumToRender={4}
        windowSize={7}
        onEndReached={entries.loadMore}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View className="mt-3">
            <QueryContent query={entries}>{() => emptyState}</QueryContent>
          </View>
        }
      />
      <Announcement message={matches && t('search.count', { count: matches.length })} />
      {openDraft && <EntrySheet initialDraft={openDraft} onClose={() => setOpenDraft(null)} />}
      {entryToDelete && (
        <DeleteEntrySheet entry={entryToDelete} onClose={() => setEntryToDelete(null)} />
      )}
    </>
  );
}

/** The tab stays mounted, so the key clears one owner's search before the next owner sees it. */
export function JournalScreen(): ReactElement {
  const userId = useUserId();
  return <JournalContent key={userId} />;
}
