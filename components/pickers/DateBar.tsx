import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Announcement } from '@/components/ui/Announcement';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconAction } from '@/components/ui/IconAction';
import { Text } from '@/components/ui/Text';
import { FIRST_SUPPORTED_DATE, LAST_SUPPORTED_DATE } from '@/lib/domain/time/supported-dates';
import type { DateSelection } from '@/lib/features/pickers/use-date-selection';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { DateSheet } from './DateSheet';

interface DateSteps {
  previousLabel: string;
  nextLabel: string;
  hasPrevious: boolean;
  hasNext: boolean;
}

interface Props extends DateSelection {
  /** For a `shiftDate` that steps by something other than a day. */
  steps?: DateSteps;
}

function StepButtons({
  isToday,
  previousLabel,
  nextLabel,
  hasPrevious,
  hasNext,
  selectDate,
  shiftDate,
}: DateSteps & Omit<DateSelection, 'date'>): ReactElement {
  const { t } = useTranslation('pickers');
  return (
    <View className="flex-row items-center">
      <Button
        variant="plain"
        label={t('dateBar.today')}
        disabled={isToday}
        onPress={() => selectDate(null)}
      />
      <IconAction
        icon="chevron-back-outline"
        label={previousLabel}
        disabled={!hasPrevious}
        onPress={() => shiftDate(-1)}
      />
      <IconAction
        icon="chevron-forward-outline"
        label={nextLabel}
        disabled={!hasNext}
        onPress={() => shiftDate(1)}
      />
    </View>
  );
}

export function DateBar({ date, isToday, selectDate, shiftDate, steps }: Props): ReactElement {
  const { t } = useTranslation('pickers');
  const { formatCalendarDate } = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const fullDate = formatCalendarDate(date, 'full');
  return (
    <Card className="flex-row flex-wrap items-center justify-end gap-0 p-1">
      <Pressable
        role="button"
        aria-label={t('dateBar.change', { date: fullDate })}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-target grow flex-row items-center gap-2 pl-2 active:opacity-60"
      >
        <Icon name="calendar-outline" />
        <View className="pt-[2px]">
          <Text variant="caption">{formatCalendarDate(date, 'weekday')}</Text>
          <Text variant="label">{formatCalendarDate(date, 'medium')}</Text>
        </View>
      </Pressable>
      <Announcement message={fullDate} />
      <StepButtons
        isToday={isToday}
        selectDate={selectDate}
        shiftDate={shiftDate}
        previousLabel={t('dateBar.previous')}
        nextLabel={t('dateBar.next')}
        hasPrevious={date > FIRST_SUPPORTED_DATE}
        hasNext={date < LAST_SUPPORTED_DATE}
        {...steps}
      />
      {isSheetOpen && (
        <DateSheet initialDate={date} onSelect={selectDate} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}
