import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExportJhdButton } from '@/components/chart-files/ChartFileButtons';
import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import { IconAction } from '@/components/ui/IconAction';
import { Text } from '@/components/ui/Text';
import { formatBirthTime } from '@/lib/features/profiles/birth-time';
import type { ProfileRow } from '@/lib/features/profiles/profile-pages';
import { formatCoordinates } from '@/lib/platform/i18n/format-place';
import { updateSettings } from '@/lib/platform/settings/settings-store';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { MeSwitch } from './MeSwitch';

interface Props {
  profile: ProfileRow;
  onDelete: () => void;
}

/** The expanded part of a row in Profiles. */
export function ProfileDetails({ profile, onDelete }: Props): ReactElement {
  const { t } = useTranslation('profiles');
  const locale = useLocale();
  const { id, name, note, latitude, longitude } = profile;
  const time = formatBirthTime(profile);
  const place = profile.placeLabel || formatCoordinates(latitude, longitude, locale);

  function openChart(): void {
    void updateSettings({ activeProfileId: id });
    openRoute('/');
  }

  return (
    <View className="border-t border-border">
      <View className="gap-1 px-4 pt-3">
        <Text>{time ? t('list.timeAndPlace', { time, place }) : place}</Text>
        {note ? <Text variant="muted">{note}</Text> : null}
      </View>
      <MeSwitch profile={profile} />
      <View className="flex-row flex-wrap items-center border-t border-border pl-2">
        <Button
          variant="plain"
          label={t('list.openChart')}
          aria-label={t('list.openChartOf', { name })}
          onPress={openChart}
        />
        <ExportJhdButton profile={profile} />
        <IconAction
          icon="trash-outline"
          color="danger"
          label={t('list.delete', { name })}
          onPress={onDelete}
          className="ml-auto"
        />
      </View>
    </View>
  );
}
