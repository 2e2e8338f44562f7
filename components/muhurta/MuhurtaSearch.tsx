import type { ReactElement } from 'react';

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
import { MUHURTA_PURPOSES, TRAVEL_DIRECTIONS } from '@/lib/domain/calendar/customs';
import { clampToSupportedDate } from '@/lib/domain/time/supported-dates';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import { useProfileCharts } from '@/lib/features/chart/use-profile-charts';
import { resolveSearchRange } from '@/lib/features/muhurta/search-range';
import { useMuhurtaRules } from '@/lib/features/muhurta/use-muhurta-rules';
import { useCurrentMinute } from '@/lib/platform/clock/use-current-minute';
import { useChoice } from '@/lib/platform/settings/use-choice';

import { MuhurtaResults } from './MuhurtaResults';
import { ProfilesRow } from './ProfilesRow';
import { RangeRow } from './RangeRow';
import { RulesRow } from './RulesRow';

export function MuhurtaSearch({ onChangePlace }: { onChangePlace: () => void }): ReactElement {
  const { calendar, content, locale } = useCalendarContext();
  const { t } = locale;
  const today = clampToSupportedDate(calendar.getCivilDate(useCurrentMinute()));
  const [purpose, setPurpose] = useChoice('muhurtaPurpose');
  const [direction, setDirection] = useChoice('muhurtaDirection');
  const [rangeSelection, setRangeSelection] = useChoice('muhurtaRange');
  const [profileIds, setProfileIds] = useChoice('muhurtaProfileIds');
  const chartsQuery = useProfileCharts(profileIds);
  const ruleSelection = useMuhurtaRules(purpose, direction, chartsQuery.data);
  const range = resolveSearchRange(rangeSelection, today);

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
        <RangeRow
          range={range}
          today={today}
          onChange={(selectedRange) => setRangeSelection({ ...selectedRange, selectedOn: today })}
        />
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
