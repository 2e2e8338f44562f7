import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailFrame } from '@/components/navigation/DetailFrame';
import { FirstProfilePrompt } from '@/components/profiles/FirstProfilePrompt';
import { MissingBirthTimeNotice } from '@/components/profiles/MissingBirthTimeNotice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import type { BirthProfile } from '@/lib/contract/records';
import { useActiveProfile } from '@/lib/features/profiles/use-birth-profiles';

import { PrintoutMatcher } from './PrintoutMatcher';

export function PrintoutScreen(): ReactElement {
  const { t } = useTranslation('printout');

  function renderContent(profile: BirthProfile | null): ReactElement {
    if (!profile) return <FirstProfilePrompt />;
    if (profile.birthTime) return <PrintoutMatcher key={profile.id} profile={profile} />;
    return <MissingBirthTimeNotice profileId={profile.id} message={t('needsBirthTime')} />;
  }

  return (
    <DetailFrame title={t('title')}>
      <Screen>
        <QueryContent query={useActiveProfile()}>{renderContent}</QueryContent>
      </Screen>
    </DetailFrame>
  );
}
