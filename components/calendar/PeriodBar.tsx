import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Announcement } from '@/components/ui/Announcement';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconAction } from '@/components/ui/IconAction';
import { Text } from '@/components/ui/Text';
import { getMonthStart } from '@/lib/domain/time/calendar-month';
import { isSupportedDate } from '@/lib/domain/time/supported-dates';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { PeriodSheet, type PeriodUnit } from './PeriodSheet';

const UNITS = {
  month: { monthCount: 1, dateStyle: 'monthYear' },
  year: { monthCount: 12, dateStyle: 'year' },
} as const;

/** Dates are `YYYY-MM-DD`. `date` is any date in the period. */
export interface PeriodSelection {
  date: string;
  today: string;
  onSelect: (date: string) => void;
}

interface Props extends PeriodSelection {
  unit: PeriodUnit;
  className?: string;
}

export function PeriodBar({ unit, date, today, onSelect, className }: Props): ReactElement {
  const { t, formatCalendarDate } = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { monthCount, dateStyle } = UNITS[unit];
  const period = formatCalendarDate(date, dateStyle);

  // Selecting `today` itself keeps the selection following the clock.
  function selectMonth(monthStart: string): void {
    onSelect(monthStart === getMonthStart(today) ? today : monthStart);
  }

  function renderStep(direction: 'previous' | 'next'): ReactElement {
    const target = getMonthStart(date, direction === 'next' ? monthCount : -monthCount);
    return (
      <IconAction
        icon={direction === 'next' ? 'chevron-forward-outline' : 'chevron-back-outline'}
        label={t(`calendar:period.${unit}.${direction}`)}
        disabled={!isSupportedDate(target)}
        onPress={() => selectMonth(target)}
      />
    );
  }

  return (
    <View className={mergeClasses('flex-row flex-wrap items-center justify-end p-1', className)}>
      <Pressable
        role="button"
        aria-label={t(`calendar:period.${unit}.change`, { period })}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-target max-w-full grow flex-row items-center gap-1 pl-2 active:opacity-60"
      >
        <Text variant="subheading" className="shrink pt-[2px]">
          {period}
        </Text>
        <Icon name="chevron-down-outline" size={14} />
      </Pressable>
      <Announcement message={period} />
      <View className="flex-row items-center">
        <Button
          variant="plain"
          label={t('pickers:dateBar.today')}
          disabled={period === formatCalendarDate(today, dateStyle)}
          onPress={() => onSelect(today)}
        />
        {renderStep('previous')}
        {renderStep('next')}
      </View>
      {isSheetOpen && (
        <PeriodSheet
          unit={unit}
          initialDate={date}
          onSelect={selectMonth}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
