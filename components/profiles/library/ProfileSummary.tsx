import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { listUnsureOffsets } from '@/lib/features/profiles/birth-time';
import type { ProfileRow } from '@/lib/features/profiles/profile-pages';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { MoonLine } from './MoonLine';

const LINE_CLASSES = 'flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5';

/** The content of a profile's row in every list. `children` are further badges after the name. */
export function ProfileSummary({
  profile,
  children,
}: PropsWithChildren<{ profile: ProfileRow }>): ReactElement {
  const { t } = useTranslation('profiles');
  const { formatCalendarDate } = useLocale();
  const { timeCertainty, groupName } = profile;
  return (
    <View className="flex-1 gap-0.5">
      <View className={LINE_CLASSES}>
        <Text variant="subheading" className="max-w-full">
          {profile.name}
        </Text>
        {profile.isMe && <Badge tone="accent" label={t('me.badge')} />}
        {children}
        {groupName ? (
          <Text variant="caption" className="max-w-full">
            {groupName}
          </Text>
        ) : null}
      </View>
      <View className={LINE_CLASSES}>
        <Text className="pt-[2px]">{formatCalendarDate(profile.birthDate, 'long')}</Text>
        <Badge
          tone={timeCertainty === 'exact' ? 'neutral' : 'action'}
          label={t(`certainty.${timeCertainty}.badge`, { minutes: profile.timeToleranceMin })}
        />
        {listUnsureOffsets(profile).length > 0 && (
          <Badge tone="action" label={t('list.unsureOffset')} />
        )}
      </View>
      <MoonLine profile={profile} />
    </View>
  );
}
