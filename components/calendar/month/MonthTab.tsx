import { useDeferredValue, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DeferredMount } from '@/components/ui/DeferredMount';
import { getMonthEnd, getMonthStart } from '@/lib/domain/time/calendar-month';
import { useCalendarContext } from '@/lib/features/calendar/calendar-context';
import { useFamilyDays } from '@/lib/features/calendar/family/use-family-dates';
import { listMonthDays } from '@/lib/features/calendar/month-days';
import { useLocalEclipses } from '@/lib/features/calendar/use-local-eclipses';
import { MIN_SCREEN_WIDTHS, SPACING } from '@/lib/platform/theme/tokens';

import { CalendarShortcuts } from '../CalendarShortcuts';
import { PeriodBar, type PeriodSelection } from '../PeriodBar';
import { GridLegend } from './GridLegend';
import { LunarMonthNames, LunarMonthNotes } from './LunarMonthNotes';
import { MonthEvents } from './MonthEvents';
import { MonthGrid } from './MonthGrid';
import { TodayHero } from './TodayHero';

/** Seven 44-point targets and the card's border. */
const MIN_GRID_WIDTH = 7 * SPACING.target + 2;

export function MonthTab(period: PeriodSelection): ReactElement {
  const context = useCalendarContext();
  const { width } = useWindowDimensions();
  const monthStart = getMonthStart(period.date);
  const days = listMonthDays(monthStart, context);
  const eclipses = useLocalEclipses(monthStart, getMonthEnd(monthStart)).data;
  const familyDays = useFamilyDays(monthStart, getMonthEnd(monthStart));
  // The grid paints first, and the list follows in an interruptible render.
  const deferredDays = useDeferredValue(days);
  const isWide = width >= MIN_SCREEN_WIDTHS.lg;
  // On the narrowest phones the grid takes part of the gutters.
  const marginHorizontal = Math.min(0, (width - MIN_GRID_WIDTH) / 2 - SPACING.gutter);
  const hero = <TodayHero today={period.today} />;
  return (
    <View className="gap-3 lg:flex-row lg:items-start lg:gap-4">
      {!isWide && hero}
      <View
        className="overflow-hidden rounded-card border border-border bg-card lg:flex-[2]"
        style={{ marginHorizontal }}
      >
        <PeriodBar unit="month" {...period} />
        <LunarMonthNames days={days} />
        <MonthGrid days={days} eclipses={eclipses} familyDays={familyDays} today={period.today} />
        <GridLegend hasEclipse={Boolean(eclipses?.length)} hasFamilyDay={familyDays.length > 0} />
      </View>
      <View className="gap-3 lg:flex-1">
        {isWide && hero}
        <LunarMonthNotes days={days} today={period.today} />
        <CalendarShortcuts year={monthStart.slice(0, 4)} today={period.today} />
        <DeferredMount>
          <MonthEvents days={deferredDays} />
        </DeferredMount>
      </View>
    </View>
  );
}
