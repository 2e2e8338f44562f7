import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openRoute } from '@/components/navigation/open-route';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ChoicePressable } from '@/components/ui/ChoicePressable';
import { IconAction } from '@/components/ui/IconAction';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import type { ProfileRow } from '@/lib/features/profiles/profile-pages';
import { updateSettings } from '@/lib/platform/settings/settings-store';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { ProfileDetails } from './ProfileDetails';
import { ProfileSummary } from './ProfileSummary';

interface Props {
  profile: ProfileRow;
  isActive: boolean;
  onDelete: (profile: ProfileRow) => void;
}

export function ProfileListItem({ profile, isActive, onDelete }: Props): ReactElement {
  const { t } = useTranslation('profiles');
  const [isExpanded, setIsExpanded] = useState(false);
  const isLargeText = useIsLargeText();
  const { id, name } = profile;
  return (
    <Card className={mergeClasses('gap-0 p-0', isActive && 'border-accent')}>
      <View className={isLargeText ? 'pr-1' : 'flex-row items-center'}>
        <ChoicePressable
          role="radio"
          aria-checked={isActive}
          onPress={() => updateSettings({ activeProfileId: id })}
          className={mergeClasses(
            'flex-row items-center self-stretch py-1.5 pl-4 active:opacity-70',
            !isLargeText && 'flex-1',
          )}
        >
          <ProfileSummary profile={profile}>
            {isActive && <Badge tone="accent" label={t('list.active')} />}
            {profile.syncState === 'pending' && <Badge label={t('list.pending')} />}
          </ProfileSummary>
        </ChoicePressable>
        <View className={isLargeText ? 'flex-row justify-end' : 'flex-col'}>
          <IconAction
            icon="create-outline"
            color="accent"
            label={t('list.edit', { name })}
            onPress={() => openRoute(`/profile/${id}`)}
          />
          <IconAction
            icon={isExpanded ? 'chevron-up-outline' : 'chevron-down-outline'}
            color="muted"
            label={t('list.more', { name })}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      </View>
      {isExpanded && <ProfileDetails profile={profile} onDelete={() => onDelete(profile)} />}
    </Card>
  );
}
