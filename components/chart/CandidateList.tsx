import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import type { Uncertain } from '@/lib/domain/astrology';
import { describeTimeSpan, formatBirthplaceTime } from '@/lib/features/chart/birth-clock';
import type { ProfileChart } from '@/lib/features/chart/types';
import { describeUnsureOffset } from '@/lib/features/chart/unsure-offset';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  profileChart: ProfileChart;
  uncertain: Uncertain<string>;
}

/** Each value that the birth window allows, with the clock times at which it holds. */
export function CandidateList({ profileChart, uncertain }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const locale = useLocale();
  const { instant } = profileChart.chartWindow;
  const time = formatBirthplaceTime(profileChart, instant, locale);
  const offsetNote = describeUnsureOffset(profileChart, locale);
  return (
    <>
      <Text variant="muted">{offsetNote ?? t('uncertainty.explanation')}</Text>
      <RowGroup>
        {uncertain.candidates.map((candidate) => (
          <View
            accessible
            key={candidate.from.getTime()}
            className="flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-2.5"
          >
            <View className="shrink">
              <Text variant="label">{candidate.value}</Text>
              <Text variant="muted">{describeTimeSpan(profileChart, candidate, locale)}</Text>
            </View>
            {candidate.from <= instant && instant < candidate.to && (
              <Badge tone="action" label={t('uncertainty.atStatedTime', { time })} />
            )}
          </View>
        ))}
      </RowGroup>
    </>
  );
}
