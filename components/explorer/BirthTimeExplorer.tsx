import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GlossaryLinks } from '@/components/glossary/GlossaryLinks';
import { MissingBirthTimeNotice } from '@/components/profiles/MissingBirthTimeNotice';
import { Disclosure } from '@/components/ui/Disclosure';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { isExactWindow } from '@/lib/domain/astrology';
import type { ProfileChart } from '@/lib/features/chart/types';
import { describeUnsureOffset } from '@/lib/features/chart/unsure-offset';
import {
  EXACT_TIME_MARGIN_MINUTES,
  widenExactWindow,
} from '@/lib/features/explorer/explored-chart';
import { buildExplorerContent } from '@/lib/features/explorer/explorer-elements';
import { useLifeEvents } from '@/lib/features/journal/use-life-events';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { FindingRow } from './FindingRow';
import { LifeEventsNotice } from './LifeEventsNotice';
import { WindowScrubber } from './WindowScrubber';

export function BirthTimeExplorer({ profileChart }: { profileChart: ProfileChart }): ReactElement {
  const { t } = useTranslation('explorer');
  const locale = useLocale();
  const { profile, chartWindow } = profileChart;
  const events = useLifeEvents(profile.id);
  // The compiler would cast this window again whenever the state of `events` changes.
  const widenedChart = useMemo(() => widenExactWindow(profileChart), [profileChart]);
  const { tracks, constantFindings, changingFindings } = buildExplorerContent(widenedChart, locale);
  const offsetNote = describeUnsureOffset(profileChart, locale);
  const profileNote = isExactWindow(chartWindow)
    ? t('exact.note', { name: profile.name, minutes: EXACT_TIME_MARGIN_MINUTES })
    : t('profileUnchanged', { name: profile.name });
  return (
    <>
      <WindowScrubber profileChart={widenedChart} tracks={tracks} events={events.data ?? []} />
      <Text variant="caption">{profileNote}</Text>
      <QueryContent query={events} skeletonHeight={70}>
        {({ length }) => <LifeEventsNotice profileChart={profileChart} hasEvents={length > 0} />}
      </QueryContent>
      {offsetNote && <Notice icon="time-outline" message={offsetNote} />}
      {!chartWindow.hasBirthTime && (
        <MissingBirthTimeNotice profileId={profile.id} message={t('needsBirthTime')} />
      )}
      {changingFindings.length > 0 ? (
        <RowGroup title={t('lists.changing')}>
          {changingFindings.map((finding) => (
            <FindingRow
              key={finding.label}
              finding={finding}
              glyphColor="actionText"
              className="px-4 py-2"
            />
          ))}
        </RowGroup>
      ) : (
        <Notice icon="checkmark-circle-outline" message={t('lists.nothingChanges')} />
      )}

      <Disclosure label={t('lists.constant')}>
        {constantFindings.map((finding) => (
          <FindingRow key={finding.label} finding={finding} glyphColor="accent" />
        ))}
      </Disclosure>

      <GlossaryLinks
        terms={['uncertainty', 'ascendant', 'nakshatra', 'pada', 'divisional-chart', 'dasha']}
      />
    </>
  );
}
