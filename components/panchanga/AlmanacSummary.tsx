import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LunarDateHeadline } from '@/components/calendar/LunarDateHeadline';
import { GradientCard } from '@/components/ui/GradientCard';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { getLimbName } from '@/lib/features/panchanga/limb-names';
import type { PlaceAlmanac } from '@/lib/features/panchanga/place-almanac';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ShareDayButton } from './ShareDayButton';

const HORIZON_EVENTS = ['sunrise', 'sunset', 'moonrise', 'moonset'] as const;

export function AlmanacSummary({
  date,
  almanac,
}: {
  date: string;
  almanac: PlaceAlmanac;
}): ReactElement {
  const { t } = useTranslation('panchanga');
  const isLargeText = useIsLargeText();
  const locale = useLocale();
  const { formatTime } = almanac;
  const eyebrow = t(almanac.polar ? 'headline.polar' : 'headline.sunrise', {
    vara: getLimbName('vara', almanac.vara, locale),
    start: formatTime(almanac.start),
  });
  return (
    <GradientCard contentClassName="gap-3">
      <LunarDateHeadline date={date} eyebrow={eyebrow} />
      <View className="h-px bg-onHero opacity-20" />
      <View>
        <View className="flex-row flex-wrap gap-y-2">
          {HORIZON_EVENTS.map((event) => (
            <View key={event} accessible className={isLargeText ? 'w-full' : 'w-1/2'}>
              <Text variant="caption" className="text-onHeroAccent">
                {t(event)}
              </Text>
              <Text variant="subheading" className="text-onHero">
                {almanac[event] ? formatTime(almanac[event]) : t('none')}
              </Text>
            </View>
          ))}
        </View>
        <View className="absolute -right-2.5 top-0">
          <ShareDayButton date={date} almanac={almanac} />
        </View>
      </View>
    </GradientCard>
  );
}
