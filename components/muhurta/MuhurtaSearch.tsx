import { useState, type ReactElement } from 'react';

import { PlaceTitle } from '@/components/calendar/place/PlaceTitle';
import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { ReturnLink } from '@/components/navigation/ReturnLink';
import { ChipField } from '@/components/ui/ChipField';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TwoColumns } from '@/components/ui/TwoColumns';
import {
  MUHURTA_PURPOSES,
  TRAVEL_DIRECTIONS,
  type TravelDirection,
} from '@/lib/domain/calendar/customs';
import type { DateRange } from '@/lib/domain/time/calendar-month';
import { clampToSupportedDate, getComingMonths } from '@/lib/domain/time/supported-dates';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import { useProfileCharts } from '@/lib/features/chart/use-profile-charts';
import { useCurrentMinute } from '@/lib/platform/clock/use-current-minute';
import { useMuhurtaRules } from '@/lib/features/muhurta/use-muhurta-rules';
import { useChoice } from '@/lib/platform/settings/use-choice';

import { MuhurtaResults } from './MuhurtaResults';
import { ProfilesRow } from './ProfilesRow';
import { RangeRow } from './RangeRow';
import { RulesRow } from './RulesRow';

/** Longer than Chaturmas, so that a first search for a marriage date is rarely empty. */
const INITIAL_MONTH_COUNT = 6;

export function MuhurtaSearch({ onChangePlace }: { onChangePlace: () => void }): ReactElement {
  const { calendar, content, locale } = useCalendarContext();
  const { t } = locale;
  const today = clampToSupportedDate(calendar.getCivilDate(useCurrentMinute()));
  const [purpose, setPurpose] = useChoice('muhurtaPurpose');
  const [direction, setDirection] = useState<TravelDirection | null>(null);
  const [selectedRange, selectRange] = useState<DateRange | null>(null);
  const [profileIds, setProfileIds] = useChoice('muhurtaProfileIds');
  const chartsQuery = useProfileCharts(profileIds);
  const ruleSelection = useMuhurtaRules(purpose, direction, chartsQuery.data);
  const range = selectedRange ?? getComingMonths(today, INITIAL_MONTH_COUNT);

  const criteria = (
    <>
      <ChipGroup
        label={t('muhurta:purpose')}
        options={MUHURTA_PURPOSES.map((value) => ({
          value,
          label: t(`muhurta:purposes.${value}`),
        }))}
        value={purpose}
        onChange={setPurpose}
      />
      {purpose === 'travel' && (
        <ChipField
          label={t('muhurta:direction')}
          options={TRAVEL_DIRECTIONS.map((value) => ({
            value,
            label: t(`muhurta:directions.${value}`),
          }))}
          value={direction}
          onChange={setDirection}
        />
      )}
      <RowGroup>
        <RangeRow range={range} today={today} onChange={selectRange} />
        <ProfilesRow
          profiles={chartsQuery.data?.map(({ profile }) => profile) ?? []}
          onChange={setProfileIds}
        />
        <RulesRow {...ruleSelection} />
      </RowGroup>
      <Text variant="caption">{content.muhurta.notes[purpose]}</Text>
    </>
  );
  const results = (
    <QueryContent query={chartsQuery} skeletonHeight={320}>
      {() => <MuhurtaResults purpose={purpose} range={range} rules={ruleSelection.enabledRules} />}
    </QueryContent>
  );
  return (
    <Screen width="page">
      <ReturnLink />
      <PlaceTitle title={t('navigation.muhurta')} onChangePlace={onChangePlace} />
      <TwoColumns start={criteria} end={results} />
      <GlossaryLinks
        terms={[
          'muhurta',
          'chaturmas',
          'kharmas',
          'pitru-paksha',
          'disha-shula',
          'tarabala',
          'chandrabala',
        ]}
      />
    </Screen>
  );
}
