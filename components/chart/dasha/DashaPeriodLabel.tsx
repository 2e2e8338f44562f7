import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import {
  type DashaRange,
  type DashaTimeline,
  isCertainlyRunning,
  isExactWindow,
  isPossiblyRunning,
} from '@/lib/domain/astrology';
import {
  describeDashaLength,
  formatDashaDate,
  getDashaPeriodName,
} from '@/lib/features/chart/dasha-text';
import type { ProfileChart } from '@/lib/features/chart/types';
import { formatTextRange } from '@/lib/platform/i18n/format-range';
import { useLocale } from '@/lib/platform/settings/use-locale';

export interface DashaPeriodProps {
  profileChart: ProfileChart;
  timeline: DashaTimeline;
  period: DashaRange;
  now: Date;
}

export function DashaPeriodLabel({
  profileChart,
  timeline,
  period,
  now,
}: DashaPeriodProps): ReactElement {
  const { t } = useTranslation('chart');
  const locale = useLocale();
  const start = formatDashaDate(profileChart, period.start, locale);
  const end = formatDashaDate(profileChart, period.end, locale);
  const length = describeDashaLength(timeline, period, locale);
  const dateLines = isExactWindow(profileChart.chartWindow)
    ? [formatTextRange(start, end, locale)]
    : [t('dasha.starts', { date: start }), t('dasha.ends', { date: end })];
  return (
    <View className="flex-1">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant={period.level === 0 ? 'label' : 'body'} className="shrink">
          {getDashaPeriodName(timeline, period, locale)}
        </Text>
        {isPossiblyRunning(period, now) && (
          <Badge
            tone="action"
            label={t(isCertainlyRunning(period, now) ? 'dasha.now' : 'dasha.possiblyNow')}
          />
        )}
      </View>
      <View className="flex-row flex-wrap items-end justify-between gap-x-3">
        <View className="shrink">
          {dateLines.map((line) => (
            <Text key={line} variant="caption">
              {line}
            </Text>
          ))}
        </View>
        {length !== null && (
          <Text variant="caption" className="shrink">
            {length}
          </Text>
        )}
      </View>
    </View>
  );
}
