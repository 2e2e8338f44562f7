import type { ReactElement } from 'react';

import { CalculationNote } from '@/components/analysis/CalculationNote';
import { FactList } from '@/components/chart/section/FigureText';
import { MissingBirthTimeNotice } from '@/components/profiles/MissingBirthTimeNotice';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TwoColumns } from '@/components/ui/TwoColumns';
import type { MatchRole } from '@/lib/domain/astrology';
import { MANGAL_ORIGINS } from '@/lib/domain/astrology/classical/mangal';
import { describeMangal } from '@/lib/features/matching/mangal-text';
import type { ProfileMatch } from '@/lib/features/matching/profile-match';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ExceptionLines } from './ExceptionLines';

function MangalCard({
  match,
  matchRole,
}: {
  match: ProfileMatch;
  matchRole: MatchRole;
}): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const profileChart = match.charts[matchRole];
  const { profile, chartWindow } = profileChart;
  const origins = MANGAL_ORIGINS.filter((origin) => origin === 'moon' || chartWindow.hasBirthTime);
  const facts = origins.map((origin) => ({
    label: t(`matching:mangal.origins.${origin}`),
    figure: {
      subject: t(`matching:mangal.subjects.${origin}`, { name: profile.name }),
      text: describeMangal(chartWindow, origin, locale),
    },
  }));
  return (
    <Card className="gap-1.5">
      <Text variant="heading">{profile.name}</Text>
      <FactList profileChart={profileChart} facts={facts} />
      <ExceptionLines exceptions={match.mangal[matchRole].exceptions} />
      {!chartWindow.hasBirthTime && (
        <MissingBirthTimeNotice
          profileId={profile.id}
          message={t('matching:mangal.ascendantNeedsBirthTime')}
        />
      )}
    </Card>
  );
}

export function MangalTab({ match }: { match: ProfileMatch }): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <Text>{t('matching:mangal.meaning')}</Text>
      <TwoColumns
        start={<MangalCard match={match} matchRole="bride" />}
        end={<MangalCard match={match} matchRole="groom" />}
      />
      <CalculationNote
        rule={t('matching:mangal.rule')}
        options={match.charts.bride.chartWindow.options}
      />
    </>
  );
}
