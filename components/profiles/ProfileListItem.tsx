import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openRoute } from '@/components/navigation/open-route';
import { Badge } from '@/components/ui/Badge';
import { ChoicePressable } from '@/components/ui/ChoicePressable';
import { IconAction } from '@/components/ui/IconAction';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { formatCalendarDate } from '@/lib/i18n/format-date';
import { formatCoordinates } from '@/lib/places/format-place';
import type { ProfileRow } from '@/lib/profiles/profile-repository';
import { updateSettings } from '@/lib/settings/settings-store';
import { mergeClasses } from '@/lib/theme/merge-classes';

import { ProfileAvatar } from './ProfileAvatar';

interface Props {
  profile: ProfileRow;
  isActive: boolean;
  onDelete: (profile: ProfileRow) => void;
}

export const ProfileListItem = memo(function ProfileListItem({
  profile,
  isActive,
  onDelete,
}: Props): ReactElement {
  const { t } = useTranslation('profiles');
  const isLargeText = useIsLargeText();
  const { id, name, birthTime, timeCertainty } = profile;
  const date = formatCalendarDate(profile.birthDate, 'long');
  return (
    <View className="mt-3">
      <ChoicePressable
        role="radio"
        aria-checked={isActive}
        onPress={() => updateSettings({ activeProfileId: id })}
        className={mergeClasses(
          'gap-2 rounded-card border bg-card p-4 pb-3 active:opacity-70',
          isActive ? 'border-accent' : 'border-border',
        )}
      >
        <View className="flex-row items-start gap-3">
          {!isLargeText && <ProfileAvatar name={name} />}
          <View className="flex-1">
            <Text variant="subheading">{name}</Text>
            <Text>{birthTime ? t('list.dateAndTime', { date, time: birthTime }) : date}</Text>
            <Text variant="muted">
              {profile.placeLabel || formatCoordinates(profile.latitude, profile.longitude)}
            </Text>
          </View>
        </View>
        <View className="flex-row flex-wrap gap-1.5 pr-[80px]">
          {isActive && <Badge tone="accent" label={t('list.active')} />}
          <Badge
            tone={timeCertainty === 'exact' ? 'neutral' : 'action'}
            label={t(`certainty.${timeCertainty}.badge`, { minutes: profile.timeToleranceMin })}
          />
          {profile.syncState === 'pending' && <Badge label={t('list.pending')} />}
        </View>
      </ChoicePressable>
      {/* Siblings of the card, because a screen reader cannot reach a control inside another. */}
      <View className="absolute bottom-0.5 right-1.5 flex-row">
        <IconAction
          icon="create-outline"
          color="accent"
          label={t('list.edit', { name })}
          onPress={() => openRoute(`/profile/${id}`)}
        />
        <IconAction
          icon="trash-outline"
          color="muted"
          label={t('list.delete', { name })}
          onPress={() => onDelete(profile)}
        />
      </View>
    </View>
  );
});
