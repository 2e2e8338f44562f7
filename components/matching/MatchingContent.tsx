import { type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openRoute } from '@/components/navigation/open-route';
import { FirstProfilePrompt } from '@/components/profiles/FirstProfilePrompt';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconAction } from '@/components/ui/IconAction';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import type { BirthProfile } from '@/lib/contract/records';
import type { MatchRole } from '@/lib/domain/astrology';
import { getOtherRole } from '@/lib/features/matching/profile-match';
import { useBirthProfile } from '@/lib/features/profiles/use-birth-profiles';
import { useChoice } from '@/lib/platform/settings/use-choice';

import { RolePicker } from './RolePicker';

/** The role pickers, above `children`. `profiles` is the first page, and only its length is read. */
export function MatchingContent({
  profiles,
  children,
}: PropsWithChildren<{ profiles: BirthProfile[] }>): ReactElement {
  const { t } = useTranslation('matching');
  const isLargeText = useIsLargeText();
  const [profileIds, setProfileIds] = useChoice('matchingProfileIds');
  const brideProfile = useBirthProfile(profileIds.bride).data ?? undefined;
  const groomProfile = useBirthProfile(profileIds.groom).data ?? undefined;

  function swapRoles(): void {
    setProfileIds({ bride: profileIds.groom, groom: profileIds.bride });
  }

  function assignRole(role: MatchRole, { id }: BirthProfile): void {
    if (profileIds[getOtherRole(role)] === id) swapRoles();
    else setProfileIds({ ...profileIds, [role]: id });
  }

  if (profiles.length === 0) return <FirstProfilePrompt />;
  if (profiles.length === 1) {
    return (
      <EmptyState
        icon="people-outline"
        title={t('needsSecondProfile.title')}
        message={t('needsSecondProfile.message')}
        action={{
          label: t('needsSecondProfile.action'),
          onPress: () => openRoute('/profile/new?matchRole=groom'),
        }}
      />
    );
  }

  return (
    <>
      <View className={isLargeText ? 'flex-col' : 'flex-row'}>
        <RolePicker matchRole="bride" profile={brideProfile} onSelect={assignRole} />
        <IconAction
          icon={isLargeText ? 'swap-vertical-outline' : 'swap-horizontal-outline'}
          color="accent"
          label={t('swap')}
          disabled={!brideProfile && !groomProfile}
          onPress={swapRoles}
          className="self-center"
        />
        <RolePicker matchRole="groom" profile={groomProfile} onSelect={assignRole} />
      </View>
      {(!brideProfile || !groomProfile) && <Text variant="caption">{t('rolesHint')}</Text>}
      {children}
    </>
  );
}
