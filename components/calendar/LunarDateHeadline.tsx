import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MoonDisc } from '@/components/glyphs/MoonDisc';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { getLunarDate } from '@/lib/domain/calendar/lunar-months';
import { DEGREES_PER_TITHI } from '@/lib/domain/calendar/sky-spans';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import {
  describeLunarDate,
  describeReckoningAndYears,
} from '@/lib/features/calendar/lunar-date-text';

/** The lunar date at the sunrise of `date`, in a hero's colours. */
export function LunarDateHeadline({
  date,
  eyebrow,
}: {
  date: string;
  eyebrow: string;
}): ReactElement {
  const { calendar, locale, reckoning } = useCalendarContext();
  const isLargeText = useIsLargeText();
  const lunarDate = getLunarDate(calendar.getDay(date).from, calendar.luminaries);
  return (
    <View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="label" className="text-onHeroAccent">
            {eyebrow}
          </Text>
          <Text variant="heading" className="text-title text-onHero">
            {describeLunarDate(lunarDate, reckoning, locale)}
          </Text>
        </View>
        {!isLargeText && (
          <MoonDisc elongation={(lunarDate.tithi * DEGREES_PER_TITHI) % 360} size={52} />
        )}
      </View>
      <Text variant="caption" className="text-onHero">
        {describeReckoningAndYears(lunarDate.month, reckoning, locale)}
      </Text>
    </View>
  );
}
