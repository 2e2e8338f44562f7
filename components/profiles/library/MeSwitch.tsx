import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { setMeProfile } from '@/lib/features/profiles/me-profile';
import type { ProfileRow } from '@/lib/features/profiles/profile-pages';
import { useLocalMutation } from '@/lib/platform/query/use-local-mutation';
import { useUserId } from '@/lib/platform/session/session-store';
import { showToast } from '@/lib/platform/toast/toast-store';

export function MeSwitch({ profile }: { profile: ProfileRow }): ReactElement {
  const { t } = useTranslation('profiles');
  const isOwnProfile = profile.ownerId === useUserId();
  const mutation = useLocalMutation(setMeProfile);

  function changeMark(isMe: boolean): void {
    // The row moves, possibly out of view.
    const message = t(isMe ? 'me.pinned' : 'me.unpinned', { name: profile.name });
    mutation.mutate(isMe ? profile.id : null, { onSuccess: () => showToast({ message }) });
  }

  return (
    <SwitchRow
      label={t('me.label')}
      description={t(isOwnProfile ? 'me.hint' : 'me.guestProfile')}
      value={profile.isMe}
      disabled={!isOwnProfile}
      onChange={changeMark}
    />
  );
}
