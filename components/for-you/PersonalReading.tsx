import type { ReactElement } from 'react';

import { openRoute } from '@/components/navigation/open-route';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { TwoColumns } from '@/components/ui/TwoColumns';
import {
  findMoonFactor,
  getFactorId,
  isCycleStartWithinYear,
  listNextChanges,
  listPersonalFactors,
  selectLeadingFactors,
  type PersonalContext,
} from '@/lib/domain/readings/personal';
import type { ProfileChart } from '@/lib/features/chart/types';
import { describeChange } from '@/lib/features/for-you/change-text';
import { listBasisNotes } from '@/lib/features/for-you/chart-notes';
import type { FactorPassages } from '@/lib/features/for-you/factor-passage';
import { buildFactorPath } from '@/lib/features/for-you/factor-path';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ChangeList } from './ChangeList';
import { FactorCard } from './FactorCard';
import { LeadButton } from './LeadButton';

interface Props {
  profileChart: ProfileChart;
  context: PersonalContext;
  passages: FactorPassages;
  now: Date;
}

export function PersonalReading({ context, now, profileChart, passages }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const cardProps = { profileChart, passages };
  const factors = listPersonalFactors(profileChart.chartWindow, now, context);
  const changes = listNextChanges(context, now);
  const nextCycle = changes.find((change) => isCycleStartWithinYear(change, now));
  const [heroCard, ...cards] = selectLeadingFactors(factors).map((factor, index) => (
    <FactorCard key={getFactorId(factor)} {...cardProps} factor={factor} hasHero={index === 0} />
  ));
  return (
    <>
      {nextCycle && (
        <LeadButton
          label={t('forYou:changes.dated', {
            change: describeChange(nextCycle, locale).title,
            date: locale.formatDeviceTime(nextCycle.instant, 'long'),
          })}
          onPress={() => openRoute(buildFactorPath(nextCycle.factor, profileChart.profile.id))}
        />
      )}
      <TwoColumns
        start={
          <>
            {heroCard}
            <DeferredMount>{cards.slice(0, 2)}</DeferredMount>
          </>
        }
        end={
          <DeferredMount>
            {cards.slice(2)}
            <Text variant="eyebrow" role="heading" aria-level={2} className="-mb-1">
              {t('forYou:moonTitle')}
            </Text>
            <FactorCard {...cardProps} factor={findMoonFactor(context, now)} />
            <ChangeList
              title={t('forYou:changes.title')}
              changes={changes}
              profileChart={profileChart}
            />
            <RowGroup>
              <ListRow
                icon="analytics-outline"
                label={t('forYou:timeline.title')}
                description={t('forYou:timeline.description')}
                onPress={() => openRoute('/timeline')}
              />
            </RowGroup>
            <Text variant="caption">
              {listBasisNotes(profileChart, context.basis.origin, locale).join(' ')}
            </Text>
          </DeferredMount>
        }
      />
    </>
  );
}
