import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { listSummaryFacts } from '@/lib/features/chart/summary-facts';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { FigureText } from './section/FigureText';

/** A narrower window shows the facts in two columns. */
const MIN_SINGLE_ROW_WIDTH = 375;

/** Four facts in one row, which fits between the diagram and the tab bar on a 390 by 844 screen. */
export function ChartSummary({ profileChart }: { profileChart: ProfileChart }): ReactElement {
  const locale = useLocale();
  const isLargeText = useIsLargeText();
  const { width } = useWindowDimensions();
  const columnClass = width >= MIN_SINGLE_ROW_WIDTH ? 'max-w-[29%]' : 'w-1/2';
  return (
    <Card className="gap-1 px-3 pb-0 pt-2.5">
      <Text variant="eyebrow" role="heading" aria-level={2}>
        {locale.t('chart:summary.title')}
      </Text>
      <View className="flex-row flex-wrap justify-between">
        {listSummaryFacts(profileChart.chartWindow, locale).map(({ label, figure }) => (
          <View key={label} className={isLargeText ? 'w-full' : columnClass}>
            {/* The negative margin overlaps the padding of the value's 44-point target. */}
            <Text variant="caption" className="-mb-3">
              {label}
            </Text>
            <FigureText profileChart={profileChart} figure={figure} variant="label" />
          </View>
        ))}
      </View>
    </Card>
  );
}
