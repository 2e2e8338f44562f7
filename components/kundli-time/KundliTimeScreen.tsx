import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnknownRouteScreen } from '@/components/errors/UnknownRouteScreen';
import { DetailFrame } from '@/components/navigation/DetailFrame';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import type { BirthProfile } from '@/lib/contract/records';
import { useBirthDay } from '@/lib/features/kundli-time/use-birth-day';
import { useProfileSnapshot } from '@/lib/features/profiles/use-birth-profiles';

import { KundliTimeFinder } from './KundliTimeFinder';

function BirthDayContent({ profile }: { profile: BirthProfile }): ReactElement {
  return (
    <QueryContent query={useBirthDay(profile)}>
      {(birthDay) => <KundliTimeFinder {...birthDay} />}
    </QueryContent>
  );
}

export function KundliTimeScreen(): ReactElement {
  const { t } = useTranslation('kundli');
  const { id } = useLocalSearchParams<{ id: string }>();
  const profileQuery = useProfileSnapshot(id);
  if (profileQuery.data === null) return <UnknownRouteScreen />;
  return (
    <DetailFrame title={t('title')}>
      <Screen>
        <QueryContent query={profileQuery}>
          {(profile) => profile && <BirthDayContent profile={profile} />}
        </QueryContent>
      </Screen>
    </DetailFrame>
  );
}
