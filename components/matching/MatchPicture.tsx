import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { MATCH_ROLES } from '@/lib/domain/astrology';
import { describePoruthamCount } from '@/lib/features/matching/match-text';
import { isMatchUncertain, type ProfileMatch } from '@/lib/features/matching/profile-match';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ExceptionLines } from './ExceptionLines';
import { KootaBar } from './kootas/KootaBar';
import { ScoreSummary } from './kootas/ScoreSummary';

/** The body of a shared picture. It omits the hours of each total, which reveal the birth times. */
export function MatchPicture({ match }: { match: ProfileMatch }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  return (
    <>
      <ScoreSummary match={match} />
      <View className="gap-1.5">
        {match.kootas.map((koota) => (
          <KootaBar key={koota.id} koota={koota} />
        ))}
      </View>
      <View className="gap-1 border-t border-border pt-3">
        <Text>{describePoruthamCount(match, locale)}</Text>
        {MATCH_ROLES.map((role) => (
          <View key={role}>
            <Text>
              {t('matching:mangal.line', {
                name: match.charts[role].profile.name,
                result: t(`matching:mangal.occurrences.${match.mangal[role].occurrence}`),
              })}
            </Text>
            <ExceptionLines exceptions={match.mangal[role].exceptions} />
          </View>
        ))}
      </View>
      {isMatchUncertain(match) && <Text variant="caption">{t('matching:uncertain')}</Text>}
      <Text variant="label" className="text-accent">
        {t('matching:subtitle')}
      </Text>
    </>
  );
}
