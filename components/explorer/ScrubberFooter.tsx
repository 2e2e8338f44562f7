import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TimelineAxis } from '@/components/timeline/TimelineAxis';
import { Button } from '@/components/ui/Button';
import { getMiddleInstant } from '@/lib/domain/astrology';
import { formatBirthplaceTime } from '@/lib/features/chart/birth-clock';
import type { ProfileChart } from '@/lib/features/chart/types';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { SLIDER_TRACK_INSET } from './MinuteSlider';

interface Props {
  profileChart: ProfileChart;
  statedMinute: number;
  isAtStatedTime: boolean;
  onChange: (minute: number) => void;
}

/** The time axis, and the button that returns to the stated time. */
export function ScrubberFooter({
  profileChart,
  statedMinute,
  isAtStatedTime,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('explorer');
  const locale = useLocale();
  const { from, to, instant } = profileChart.chartWindow;
  return (
    <View style={{ marginHorizontal: SLIDER_TRACK_INSET }}>
      <TimelineAxis
        start={formatBirthplaceTime(profileChart, from, locale)}
        middle={formatBirthplaceTime(profileChart, getMiddleInstant(from, to), locale)}
        end={formatBirthplaceTime(profileChart, to, locale)}
      />
      <Button
        variant="plain"
        icon="refresh-outline"
        label={t('controls.reset', { time: formatBirthplaceTime(profileChart, instant, locale) })}
        disabled={isAtStatedTime}
        onPress={() => onChange(statedMinute)}
      />
    </View>
  );
}
