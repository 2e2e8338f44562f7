import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CalculationNote } from '@/components/analysis/CalculationNote';
import { Card } from '@/components/ui/Card';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { describeMoonPosition } from '@/lib/features/matching/match-text';
import type { ProfileMatch } from '@/lib/features/matching/profile-match';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ExpandableRow } from '../ExpandableRow';
import { MoonComparison } from '../MoonComparison';
import { KootaBar } from './KootaBar';
import { KootaDetails } from './KootaDetails';
import { ScoreSummary } from './ScoreSummary';
import { TotalHours } from './TotalHours';

export function KootasTab({ match }: { match: ProfileMatch }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  return (
    <TwoColumns
      start={
        <Card className="gap-0 p-0">
          <View className="px-4 pb-2 pt-3">
            <ScoreSummary match={match} />
          </View>
          {match.kootas.map((koota) => (
            <ExpandableRow key={koota.id} summary={<KootaBar koota={koota} />}>
              <KootaDetails id={koota.id} match={match} />
            </ExpandableRow>
          ))}
        </Card>
      }
      end={
        <>
          <TotalHours match={match} />
          <Card>
            <MoonComparison
              match={match}
              title={t('matching:moon')}
              describeMoon={(moon) => describeMoonPosition(moon, locale)}
            />
          </Card>
          <CalculationNote
            rule={t('matching:rule')}
            options={match.charts.bride.chartWindow.options}
          />
        </>
      }
    />
  );
}
