import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { ChoicePressable } from '@/components/ui/ChoicePressable';
import { Icon } from '@/components/ui/Icon';
import { QueryContent } from '@/components/ui/QueryContent';
import { ROW_CLASSES, RowContent } from '@/components/ui/RowContent';
import type { BirthProfile } from '@/lib/contract/records';
import { useBirthProfiles } from '@/lib/features/profiles/use-birth-profiles';
import { loadNextPage } from '@/lib/platform/query/use-local-pages';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ProfileAvatar } from './ProfileAvatar';

interface Props {
  label: string;
  selectedId: string | undefined;
  onSelect: (profile: BirthProfile) => void;
}

export function ProfileRadioList({ label, selectedId, onSelect }: Props): ReactElement {
  const { formatCalendarDate } = useLocale();
  const profilesQuery = useBirthProfiles();
  return (
    <QueryContent query={profilesQuery}>
      {(profiles) => (
        <FlatList
          role="radiogroup"
          aria-label={label}
          data={profiles}
          windowSize={5}
          onEndReached={() => loadNextPage(profilesQuery)}
          renderItem={({ item: profile }) => (
            <ChoicePressable
              role="radio"
              aria-checked={profile.id === selectedId}
              onPress={() => onSelect(profile)}
              className={ROW_CLASSES}
            >
              <ProfileAvatar name={profile.name} />
              <RowContent
                label={profile.name}
                description={formatCalendarDate(profile.birthDate, 'long')}
              />
              {profile.id === selectedId && <Icon name="checkmark-circle" size={22} />}
            </ChoicePressable>
          )}
        />
      )}
    </QueryContent>
  );
}
