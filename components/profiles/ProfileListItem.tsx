import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openRoute } from '@/components/navigation/open-route';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoicePressable } from '@/components/ui/ChoicePressable';
import { IconAction } from '@/components/ui/IconAction';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { formatBirthTime, listUnsureOffsets } from '@/lib/features/profiles/birth-time';
import type { ProfileRow } from '@/lib/features/profiles/profile-repository';
import { formatCoordinates } from '@/lib/platform/i18n/format-place';
import { updateSettings } from '@/lib/platform/settings/settings-store';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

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
  const locale = useLocale();
  const isLargeText = useIsLargeText();
  const { id, name, timeCertainty } = profile;
  const time = formatBirthTime(profile);
  const date = locale.formatCalendarDate(profile.birthDate, 'long');

  function activateProfile(): void {
    void updateSettings({ activeProfileId: id });
  }

  function openChart(): void {
    activateProfile();
    openRoute('/');
  }

  return (
    <Card className={mergeClasses('grow gap-0 p-0', isActive && 'border-accent')}>
      <ChoicePressable
        role="radio"
        aria-checked={isActive}
        onPress={activateProfile}
        className="grow flex-row items-start gap-3 p-4 pb-3 active:opacity-70"
      >
        {!isLargeText && <ProfileAvatar name={name} />}
        <View className="flex-1">
          <Text variant="subheading">{name}</Text>
          <Text>{time ? t('list.dateAndTime', { date, time }) : date}</Text>
          <Text variant="muted">
            {profile.placeLabel || formatCoordinates(profile.latitude, profile.longitude, locale)}
          </Text>
          <View className="mt-1.5 flex-row flex-wrap gap-1.5">
            {isActive && <Badge tone="accent" label={t('list.active')} />}
            <Badge
              tone={timeCertainty === 'exact' ? 'neutral' : 'action'}
              label={t(`certainty.${timeCertainty}.badge`, { minutes: profile.timeToleranceMin })}
            />
            {listUnsureOffsets(profile).length > 0 && (
              <Badge tone="action" label={t('list.unsureOffset')} />
            )}
            {profile.syncState === 'pending' && <Badge label={t('list.pending')} />}
          </View>
        </View>
      </ChoicePressable>
      <View className="flex-row items-center border-t border-border pl-2 pr-1">
        <Button
          variant="plain"
          icon={isLargeText ? undefined : 'diamond-outline'}
          label={t('list.openChart')}
          aria-label={t('list.openChartOf', { name })}
          onPress={openChart}
          className="mr-auto shrink"
        />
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
    </Card>
  );
});
