import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { MATCH_ROLES } from '@/lib/domain/astrology';
import { matchProfiles } from '@/lib/features/matching/profile-match';
import { useProfileCharts } from '@/lib/features/chart/use-profile-charts';
import { useBirthProfiles } from '@/lib/features/profiles/use-birth-profiles';
import { useSettings } from '@/lib/platform/settings/settings-store';

import { MatchingContent } from './MatchingContent';
import { MatchShareActions } from './MatchShareActions';
import { MatchTabs } from './MatchTabs';
import { useLinkedPair } from './use-linked-pair';

export function MatchingScreen(): ReactElement {
  const { t } = useTranslation('matching');
  useLinkedPair();
  const profileIds = useSettings((settings) => settings.matchingProfileIds);
  const chartsQuery = useProfileCharts(MATCH_ROLES.flatMap((role) => profileIds[role] ?? []));
  const charts = chartsQuery.data;
  const [bride, groom] = MATCH_ROLES.map((role) =>
    charts?.find(({ profile }) => profile.id === profileIds[role]),
  );
  const match = bride && groom && matchProfiles({ bride, groom });
  return (
    <Screen width="page">
      <View>
        <ScreenTitle title={t('title')}>{match && <MatchShareActions match={match} />}</ScreenTitle>
        <Text variant="muted">{t('subtitle')}</Text>
      </View>
      <QueryContent query={useBirthProfiles()}>
        {(profiles) => (
          <MatchingContent profiles={profiles}>
            <QueryContent query={chartsQuery}>
              {() => <MatchTabs charts={{ bride, groom }} match={match} />}
            </QueryContent>
          </MatchingContent>
        )}
      </QueryContent>
    </Screen>
  );
}
