import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { useBirthProfiles } from '@/lib/features/profiles/use-birth-profiles';

import { MatchingContent } from './MatchingContent';

export function MatchingScreen(): ReactElement {
  const { t } = useTranslation('matching');
  return (
    <Screen width="page">
      <ScreenTitle title={t('title')} subtitle={t('subtitle')} />
      <QueryContent query={useBirthProfiles()}>
        {(profiles) => <MatchingContent profiles={profiles} />}
      </QueryContent>
      <GlossaryLinks terms={['ashtakoota', 'nakshatra', 'moon-sign', 'mangal']} />
    </Screen>
  );
}
