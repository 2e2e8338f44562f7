import { differenceInYears } from 'date-fns/differenceInYears';
import type { ReactElement } from 'react';

import { FactorRow } from '@/components/for-you/FactorRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import {
  getFactorId,
  listPersonalFactors,
  type PersonalContext,
  type PersonalFactor,
} from '@/lib/domain/readings/personal';
import { containsInstant, type TimeSpan } from '@/lib/domain/time/time-span';
import type { ProfileChart } from '@/lib/features/chart/types';
import { describeImminentEnd, formatFactorDates } from '@/lib/features/for-you/factor-dates';
import { getFactorTitle } from '@/lib/features/for-you/factor-names';
import { useToday } from '@/lib/features/for-you/use-today';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  profileChart: ProfileChart;
  context: PersonalContext;
  lifetime: TimeSpan;
  instant: Date;
}

export function RunningFactors({ profileChart, context, lifetime, instant }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { today } = useToday();
  if (!containsInstant(lifetime, instant)) return <Notice message={t('forYou:timeline.outside')} />;

  function describeDates(factor: PersonalFactor): string {
    const dates = formatFactorDates(factor, profileChart, locale);
    const imminentEnd = describeImminentEnd(factor, profileChart, today, locale);
    return imminentEnd ? `${dates}\n${imminentEnd}` : dates;
  }

  const factors = listPersonalFactors(profileChart.chartWindow, instant, context);
  const title = t('forYou:timeline.running', { age: differenceInYears(instant, lifetime.from) });
  return (
    <RowGroup title={title}>
      {factors.map((factor) => (
        <FactorRow
          key={getFactorId(factor)}
          factor={factor}
          profileId={profileChart.profile.id}
          label={getFactorTitle(factor, locale)}
          description={describeDates(factor)}
        />
      ))}
    </RowGroup>
  );
}
