import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconAction } from '@/components/ui/IconAction';
import { Text } from '@/components/ui/Text';
import { addCalendarDays } from '@/lib/calendar/calendar-date';
import { formatCalendarDate } from '@/lib/i18n/format-date';
import { FIRST_SELECTABLE_DATE, LAST_SELECTABLE_DATE } from '@/lib/input/selectable-date';

import { DateSheet } from './DateSheet';

/** Dates are `YYYY-MM-DD`. */
interface Props {
  date: string;
  today: string;
  onChange: (date: string) => void;
}

export function DateBar({ date, today, onChange }: Props): ReactElement {
  const { t } = useTranslation('pickers');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectDate(nextDate: string): void {
    onChange(nextDate);
    AccessibilityInfo.announceForAccessibility(formatCalendarDate(nextDate, 'full'));
  }

  return (
    <Card className="flex-row flex-wrap items-center justify-end gap-0 p-1">
      <Pressable
        role="button"
        aria-label={t('dateBar.change', { date: formatCalendarDate(date, 'full') })}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-target grow flex-row items-center gap-2 pl-2 active:opacity-60"
      >
        <Icon name="calendar-outline" />
        <View className="pt-[2px]">
          <Text variant="caption">{formatCalendarDate(date, 'weekday')}</Text>
          <Text variant="label">{formatCalendarDate(date, 'medium')}</Text>
        </View>
      </Pressable>
      <View className="flex-row items-center">
        <Button
          variant="plain"
          label={t('dateBar.today')}
          disabled={date === today}
          onPress={() => selectDate(today)}
        />
        <IconAction
          icon="chevron-back-outline"
          label={t('dateBar.previous')}
          disabled={date <= FIRST_SELECTABLE_DATE}
          onPress={() => selectDate(addCalendarDays(date, -1))}
        />
        <IconAction
          icon="chevron-forward-outline"
          label={t('dateBar.next')}
          disabled={date >= LAST_SELECTABLE_DATE}
          onPress={() => selectDate(addCalendarDays(date, 1))}
        />
      </View>
      {isSheetOpen && (
        <DateSheet initialDate={date} onSelect={selectDate} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}
