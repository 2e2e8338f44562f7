import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MethodCaption } from '@/components/chart/MethodCaption';
import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { InterpretationLinks } from '@/components/interpretations/InterpretationLinks';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { isExactWindow } from '@/lib/domain/astrology';
import {
  listPossibleSubjects,
  resolveMahadashaSubjects,
} from '@/lib/domain/readings/interpretations';
import { describeDashaBalance } from '@/lib/features/chart/dasha-rows';
import { clampToBirth, listDeepestDashas } from '@/lib/features/chart/running-periods';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useDeviceNoon } from '@/lib/platform/clock/use-device-noon';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { DashaPeriodRow } from './DashaPeriodRow';
import { RunningPeriodsCard } from './RunningPeriodsCard';

export function DashaPeriodsTab({ profileChart }: { profileChart: ProfileChart }): ReactElement {
  const { t } = useTranslation('chart');
  const locale = useLocale();
  const now = clampToBirth(useDeviceNoon(), profileChart);
  const dashas = useMemo(() => listDeepestDashas(profileChart), [profileChart]);
  const subjects = listPossibleSubjects(
    resolveMahadashaSubjects(profileChart.chartWindow, dashas, now),
  );
  return (
    <>
      <TwoColumns
        start={
          <>
            <RunningPeriodsCard profileChart={profileChart} dashas={dashas} now={now} />
            <InterpretationLinks subjects={subjects} />
            <Card className="gap-1">
              <Text variant="eyebrow" role="heading" aria-level={2}>
                {t('dasha.balanceTitle')}
              </Text>
              <Text>{describeDashaBalance(profileChart, locale)}</Text>
            </Card>
            {!isExactWindow(profileChart.chartWindow) && <Notice message={t('dasha.rangesNote')} />}
          </>
        }
        end={
          <RowGroup title={t('dasha.listTitle')}>
            {dashas.map((period) => (
              <DashaPeriodRow
                key={period.lord}
                profileChart={profileChart}
                period={period}
                depth={0}
                now={now}
              />
            ))}
          </RowGroup>
        }
      />
      <MethodCaption options={profileChart.chartWindow.options} />
      <GlossaryLinks terms={['dasha', 'vimshottari', 'dasha-balance', 'dasha-year']} />
    </>
  );
}
