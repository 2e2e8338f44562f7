import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { ChoicePressable } from '@/components/ui/ChoicePressable';
import { renderDraggableScrollView } from '@/components/ui/DraggableScrollView';
import { Icon } from '@/components/ui/Icon';
import { QueryContent } from '@/components/ui/QueryContent';
import { ROW_CLASSES } from '@/components/ui/RowContent';
import type { BirthProfile } from '@/lib/contract/records';
import { useProfileLibrary } from '@/lib/features/profiles/use-profile-library';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { NoMatchingProfiles } from '../library/NoMatchingProfiles';
import { ProfileFilters } from '../library/ProfileFilters';
import { ProfileSummary } from '../library/ProfileSummary';

const SELECTION_ICONS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface Props {
  label: string;
  rowRole: keyof typeof SELECTION_ICONS;
  selectedIds: string[];
  excludedId?: string;
  /** Disables the rows that are not selected. */
  isSelectionFull?: boolean;
  onPress: (profile: BirthProfile) => void;
}

/** The searchable list of every sheet that picks profiles. Its sheet must not scroll. */
export function ProfilePicker({
  label,
  rowRole,
  selectedIds,
  excludedId,
  isSelectionFull = false,
  onPress,
}: Props): ReactElement {
  const library = useProfileLibrary();
  const { query, filter } = library;
  const icons = SELECTION_ICONS[rowRole];
  const profiles = library.profiles.filter(({ id }) => id !== excludedId);
  return (
    // A constant height keeps the search field still while the list is filtered.
    <View className={mergeClasses('shrink', filter.searchText !== null && 'h-[720px]')}>
      {library.isFilterable && (
        <View className="border-b border-border px-4 py-3">
          <ProfileFilters library={library} />
        </View>
      )}
      {profiles.length === 0 ? (
        <View className="p-4">
          <QueryContent query={query}>
            {() => <NoMatchingProfiles library={library} />}
          </QueryContent>
        </View>
      ) : (
        <FlatList
          role={rowRole === 'radio' ? 'radiogroup' : 'group'}
          aria-label={label}
          keyboardShouldPersistTaps="handled"
          data={profiles}
          initialNumToRender={7}
          windowSize={3}
          onEndReached={library.loadMore}
          renderScrollComponent={renderDraggableScrollView}
          renderItem={({ item: profile, index }) => {
            const isChecked = selectedIds.includes(profile.id);
            const isDisabled = isSelectionFull && !isChecked;
            return (
              <ChoicePressable
                role={rowRole}
                aria-checked={isChecked}
                disabled={isDisabled}
                onPress={() => onPress(profile)}
                className={mergeClasses(
                  ROW_CLASSES,
                  'border-border py-1.5',
                  index > 0 && 'border-t',
                  isDisabled && 'opacity-50',
                )}
              >
                <Icon name={isChecked ? icons.checked : icons.unchecked} size={22} />
                <ProfileSummary profile={profile} />
              </ChoicePressable>
            );
          }}
        />
      )}
    </View>
  );
}
