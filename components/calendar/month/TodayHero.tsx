import { millisecondsInDay } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { GradientCard } from '@/components/ui/GradientCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import { getObservanceName } from '@/lib/features/calendar/observance-text';
import { findNextObservance } from '@/lib/features/calendar/select-observances';
import type { Locale } from '@/lib/platform/i18n/locale';

import { LunarDateHeadline } from '../LunarDateHeadline';
import { ObservanceSheet } from '../observances/ObservanceSheet';
import { openDay } from '../open-day';

function describeWait(today: string, date: string, { t, formatCalendarDate }: Locale): string {
  const count = (Date.parse(date) - Date.parse(today)) / millisecondsInDay;
  if (count === 0) return t('calendar:hero.isToday');
  if (count === 1) return t('calendar:hero.isTomorrow');
  return t('calendar:hero.inDays', { count, date: formatCalendarDate(date, 'weekdayDayMonth') });
}

export function TodayHero({ today }: { today: string }): ReactElement {
  const context = useCalendarContext();
  const { calendar, locale } = context;
  const { t, formatCalendarDate } = locale;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const next = findNextObservance(today, context);
  const eyebrowKey = calendar.getDay(today).hasSunrise ? 'today' : 'todayWithoutSunrise';
  return (
    <GradientCard contentClassName="gap-0 p-0">
      <Pressable
        role="button"
        accessibilityHint={t('calendar:hero.open')}
        onPress={() => openDay(today)}
        className="px-4 pb-2.5 pt-3 active:opacity-70 web:-outline-offset-4"
      >
        <LunarDateHeadline
          date={today}
          eyebrow={t(`calendar:hero.${eyebrowKey}`, {
            date: formatCalendarDate(today, 'weekdayDayMonth'),
          })}
        />
      </Pressable>
      <View className="mx-4 h-px bg-onHero opacity-20" />
      <Pressable
        role="button"
        onPress={() => setIsSheetOpen(true)}
        className="min-h-target flex-row items-center gap-2 px-4 py-2 active:opacity-70 web:-outline-offset-4"
      >
        <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3 pt-[2px]">
          <Text variant="label" className="text-onHero">
            {getObservanceName(next, context)}
          </Text>
          <Text variant="caption" className="text-onHeroAccent">
            {describeWait(today, next.date, locale)}
          </Text>
        </View>
        <Icon name="chevron-forward-outline" size={16} color="onHeroAccent" />
      </Pressable>
      {isSheetOpen && <ObservanceSheet observance={next} onClose={() => setIsSheetOpen(false)} />}
    </GradientCard>
  );
}
