import { startTransition, useOptimistic, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconAction } from '@/components/ui/IconAction';
import { SearchInput } from '@/components/ui/SearchInput';
import { Text } from '@/components/ui/Text';
import { useGroupNames } from '@/lib/features/profiles/use-birth-profiles';
import type { ProfileLibrary } from '@/lib/features/profiles/use-profile-library';
import { PROFILE_SORT_ORDERS } from '@/lib/platform/settings/choices';
import { useChoice } from '@/lib/platform/settings/use-choice';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

interface Props {
  library: ProfileLibrary;
}

function SortAndGroupChips({ library }: Props): ReactElement {
  const { t } = useTranslation('profiles');
  const [sortOrder, setSortOrder] = useChoice('profileSortOrder');
  const groupOptions = useGroupNames().map((name) => ({ value: name, label: name }));
  return (
    <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" className="max-h-[220px]">
      <Text variant="eyebrow">{t('sort.label')}</Text>
      <ChipGroup
        label={t('sort.label')}
        options={PROFILE_SORT_ORDERS.map((value) => ({ value, label: t(`sort.${value}`) }))}
        value={sortOrder}
        onChange={setSortOrder}
      />
      {groupOptions.length > 0 && (
        <>
          <Text variant="eyebrow" className="mt-2">
            {t('editor.group')}
          </Text>
          <ChipGroup
            label={t('editor.group')}
            options={[{ value: '', label: t('search.allGroups') }, ...groupOptions]}
            value={library.filter.groupName ?? ''}
            onChange={(groupName) => library.changeFilter({ groupName: groupName || null })}
          />
        </>
      )}
    </ScrollView>
  );
}

export function ProfileFilters({ library }: Props): ReactElement {
  const { t } = useTranslation('profiles');
  const [isExpanded, setIsExpanded] = useState(false);
  const [searchText, showSearchText] = useOptimistic(library.filter.searchText ?? '');

  // The typed text is painted at once. The search and the list follow in an interruptible render.
  function changeSearchText(text: string): void {
    startTransition(() => {
      showSearchText(text);
      library.changeFilter({ searchText: text });
    });
  }

  function toggleChips(): void {
    // A group filter must not stay in force while its chips are hidden.
    library.changeFilter({ groupName: null });
    setIsExpanded(!isExpanded);
  }

  return (
    <View className="gap-3">
      <View className="flex-row items-end gap-2">
        <SearchInput
          label={t('search.label')}
          value={searchText}
          onFocus={() => library.changeFilter({ searchText })}
          onChangeText={changeSearchText}
          className="flex-1"
        />
        <IconAction
          icon="options-outline"
          color={isExpanded ? 'onAccent' : 'accent'}
          label={t('search.options')}
          aria-expanded={isExpanded}
          onPress={toggleChips}
          className={mergeClasses('border border-line', isExpanded ? 'bg-accent' : 'bg-card')}
        />
      </View>
      {isExpanded && <SortAndGroupChips library={library} />}
    </View>
  );
}
