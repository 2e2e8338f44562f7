import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GlossaryTerm } from '@/components/glossary/GlossaryTerm';
import { Card } from '@/components/ui/Card';
import { ProgressMeter } from '@/components/ui/ProgressMeter';
import { Text } from '@/components/ui/Text';
import { type DashaTimeline, sumDashaYears } from '@/lib/domain/astrology';
import { formatDashaDate, hasDateRanges } from '@/lib/features/chart/dasha-text';
import { buildRunningPeriods } from '@/lib/features/chart/running-periods';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { UncertainText } from '../UncertainText';

const LINE_CLASSES = 'flex-row flex-wrap items-center justify-between gap-x-3';

interface Props {
  profileChart: ProfileChart;
  timeline: DashaTimeline;
  now: Date;
}

export function RunningPeriodsCard({ profileChart, timeline, now }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const locale = useLocale();
  const runningPeriods = buildRunningPeriods(timeline, profileChart, locale, now);
  return (
    <Card className="gap-1">
      <Text variant="eyebrow" role="heading" aria-level={2}>
        {t('dasha.runningTitle')}
      </Text>
      {runningPeriods.length === 0 && (
        <Text>{t('dasha.cycleEnded', { years: sumDashaYears(timeline.sequence) })}</Text>
      )}
      {runningPeriods.map(({ level, lordName, lordTerm, period, fraction, progress }) => (
        <View key={level}>
          <View className={LINE_CLASSES}>
            <UncertainText
              profileChart={profileChart}
              subject={t('dasha.runningSubject', { level: t(`dasha.levels.${level}`) })}
              uncertain={lordName}
              term={lordTerm}
              variant="subheading"
            />
            <GlossaryTerm term={level} label={t(`dasha.levels.${level}`)} variant="muted" />
          </View>
          {lordName.certain && (
            <ProgressMeter
              label={t(`dasha.periodNames.${level}`, { name: lordName.value })}
              fraction={fraction}
            />
          )}
          <View className={`${LINE_CLASSES} pt-1.5`}>
            <Text variant="caption">{lordName.certain ? progress : t('dasha.possiblyNow')}</Text>
            <Text variant="caption" className="shrink">
              {t('dasha.ends', { date: formatDashaDate(profileChart, period.end, locale) })}
            </Text>
          </View>
        </View>
      ))}
      {hasDateRanges(timeline) && (
        <Text variant="caption" className="mt-2 border-t border-border pt-2">
          {t('dasha.rangesNote')}
        </Text>
      )}
    </Card>
  );
}
