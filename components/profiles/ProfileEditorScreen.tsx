import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnknownRouteScreen } from '@/components/errors/UnknownRouteScreen';
import { DetailFrame } from '@/components/navigation/DetailFrame';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useZones } from '@/lib/features/pickers/use-zones';
import { useProfileSnapshot } from '@/lib/features/profiles/use-birth-profiles';

import { BirthProfileForm } from './BirthProfileForm';

/** Leaves room for the first place suggestions above the keyboard. */
const KEYBOARD_CLEARANCE = 170;

/** Serves `/profile/new`, and `/profile/<id>` for a stored profile. */
export function ProfileEditorScreen(): ReactElement {
  const { t } = useTranslation('profiles');
  const { id } = useLocalSearchParams<{ id: string }>();
  const isNew = id === 'new';
  const profileQuery = useProfileSnapshot(id);
  const zonesQuery = useZones();
  if (!isNew && profileQuery.data === null) return <UnknownRouteScreen />;

  return (
    <DetailFrame title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}>
      <Screen width="page" keyboardClearance={KEYBOARD_CLEARANCE}>
        <QueryContent query={profileQuery}>
          {(profile) => (
            <QueryContent query={zonesQuery}>
              {(zones) => <BirthProfileForm key={id} profile={profile} zones={zones} />}
            </QueryContent>
          )}
        </QueryContent>
      </Screen>
    </DetailFrame>
  );
}
