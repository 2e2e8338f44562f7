import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { SmallMoonDisc } from '@/components/glyphs/MoonDisc';
import { Text } from '@/components/ui/Text';
import type { LocalEclipse } from '@/lib/domain/calendar/local-eclipses';
import { DEGREES_PER_TITHI } from '@/lib/domain/calendar/sky-spans';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import { getEclipseName } from '@/lib/features/calendar/eclipse-text';
import type { FamilyDay } from '@/lib/features/calendar/family/family-days';
import { getFamilyDayTitle } from '@/lib/features/calendar/family/family-text';
import { abbreviateTithi, getTithiName } from '@/lib/features/calendar/lunar-date-text';
import type { MonthDay } from '@/lib/features/calendar/month-days';
import { getObservanceName } from '@/lib/features/calendar/observance-text';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { openDay } from '../open-day';
import { DayMark } from './DayMark';

/** Seven columns leave no room for more. The lists under the grid follow the full text size. */
export const MAX_CELL_FONT_SCALE = 1.3;

interface Props {
  day: MonthDay;
  eclipse?: LocalEclipse;
  /** Those of the whole month, so that the prop keeps its identity. */
  familyDays: FamilyDay[];
  isToday: boolean;
  /** Whether the cell is wide enough to name its observances. */
  hasNames: boolean;
}

export function DayCell({ day, eclipse, familyDays, isToday, hasNames }: Props): ReactElement {
  const context = useCalendarContext();
  const { locale } = context;
  const { t, formatCalendarDate } = locale;
  const { date, tithi, observances } = day;
  const hasFestival = observances.some(({ group }) => group === 'festival');
  const hasFast = observances.some(({ group }) => group !== 'festival');
  const names = observances.map((observance) => getObservanceName(observance, context));
  if (eclipse) names.push(getEclipseName(eclipse, locale));
  const familyTitles = familyDays
    .filter((familyDay) => familyDay.date === date)
    .map((familyDay) => getFamilyDayTitle(familyDay, locale));
  const label = t('calendar:grid.day', {
    date: formatCalendarDate(date, 'full'),
    facts: [getTithiName(tithi, locale), ...names, ...familyTitles].join(t('list.separator')),
  });
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-current={isToday ? 'date' : undefined}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => openDay(date)}
      className={mergeClasses(
        'grow items-center pb-1 pt-1 active:opacity-60 web:-outline-offset-2',
        hasNames && 'min-h-[104px] px-1',
        hasFestival ? 'bg-actionTint' : 'bg-card',
      )}
    >
      <View
        className={mergeClasses(
          'min-w-[28px] rounded-full px-1',
          isToday ? 'bg-accent' : 'bg-transparent',
        )}
      >
        <Text
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          className={mergeClasses(
            'pt-[3px] text-center font-strong text-[16px] leading-[21px]',
            hasFestival && 'text-actionText',
            isToday && 'text-onAccent',
          )}
        >
          {formatCalendarDate(date, 'day')}
        </Text>
      </View>
      <View className="my-[2px] w-full flex-row items-center gap-[3px]">
        <View className="flex-1 items-end">{hasFestival && <DayMark kind="festival" />}</View>
        <SmallMoonDisc elongation={(tithi * DEGREES_PER_TITHI) % 360} size={15} />
        <View className="flex-1">{hasFast && <DayMark kind="fast" />}</View>
      </View>
      <View className="flex-row items-center gap-[2px]">
        <Text
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          className="pt-px text-[12px] leading-[16px] text-muted"
        >
          {abbreviateTithi(tithi, locale)}
        </Text>
        {eclipse && <DayMark kind="eclipse" />}
      </View>
      {familyTitles.length > 0 && (
        <View className="-mb-1 mt-px">
          <DayMark kind="family" />
        </View>
      )}
      {hasNames && familyTitles.length > 0 && (
        <Text className="pt-2 text-center text-[12px] leading-[15px] text-accent">
          {familyTitles.length === 1
            ? familyTitles[0]
            : t('familyDates:gridCount', { count: familyTitles.length })}
        </Text>
      )}
      {hasNames &&
        names.map((name, index) => (
          <Text
            key={name}
            className={mergeClasses(
              'pt-1 text-center text-[12px] leading-[15px]',
              observances.at(index)?.group === 'festival' && 'font-strong',
            )}
          >
            {name}
          </Text>
        ))}
    </Pressable>
  );
}
