import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RuleNote } from '@/components/analysis/RuleNote';
import { SourceBadge } from '@/components/saved/SourceBadge';
import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { MAX_KOOTA_TOTAL, resolveMatch, type MatchRole } from '@/lib/domain/astrology';
import type { ProfileChart } from '@/lib/features/chart/types';
import { formatPointRange } from '@/lib/features/matching/koota-text';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { KootaRow } from './KootaRow';
import { MangalCard } from './MangalCard';
import { MoonComparison } from './MoonComparison';

export function MatchResult({ bride, groom }: Record<MatchRole, ProfileChart>): ReactElement {
  const { t } = useTranslation('matching');
  const locale = useLocale();
  const { getNakshatraName, getSignName } = useLocale().names;
  const match = useMemo(
    () => resolveMatch({ bride: bride.chartWindow, groom: groom.chartWindow }),
    [bride, groom],
  );
  const charts = { bride, groom };
  return (
    <>
      <Card>
        <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="display" className="text-accent">
            {formatPointRange(match.total, locale)}
          </Text>
          <Text variant="prose" className="text-muted">
            {t('total.outOf', { max: MAX_KOOTA_TOTAL })}
          </Text>
        </View>
        {match.total.min < match.total.max && (
          <Text className="text-actionText">{t('total.uncertain')}</Text>
        )}
        <MoonComparison
          charts={charts}
          moons={match.moons}
          title={t('moon')}
          describeMoon={({ sign, nakshatra }) =>
            t('moonPosition', { sign: getSignName(sign), nakshatra: getNakshatraName(nakshatra) })
          }
        />
        <Text>{t('total.note')}</Text>
      </Card>
      <TwoColumns
        start={
          <>
            <View className="flex-row flex-wrap items-center justify-between gap-2 pt-1">
              <Text variant="heading">{t('kootasTitle')}</Text>
              <SourceBadge source="editorial" />
            </View>
            <RowGroup>
              {match.kootas.map((koota) => (
                <KootaRow key={koota.id} {...koota} match={match} charts={charts} />
              ))}
            </RowGroup>
            <RuleNote rule={t('rule')} />
          </>
        }
        end={<MangalCard charts={[bride, groom]} />}
      />
    </>
  );
}
