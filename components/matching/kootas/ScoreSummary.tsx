import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { CUSTOMARY_KOOTA_TOTAL } from '@/lib/domain/astrology/classical/kootas';
import { describeTotal } from '@/lib/features/matching/match-text';
import type { ProfileMatch } from '@/lib/features/matching/profile-match';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ScoreRing } from './ScoreRing';

export function ScoreSummary({ match }: { match: ProfileMatch }): ReactElement {
  const locale = useLocale();
  const isLargeText = useIsLargeText();
  return (
    <View className={isLargeText ? 'flex-col gap-2' : 'flex-row items-center gap-4'}>
      <View>
        <ScoreRing totals={match.totals} />
      </View>
      <View className="shrink gap-1">
        <Text variant="heading">{describeTotal(match, locale)}</Text>
        <Text variant="muted">
          {locale.t('matching:total.custom', { points: CUSTOMARY_KOOTA_TOTAL })}
        </Text>
      </View>
    </View>
  );
}
