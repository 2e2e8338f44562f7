import { useState } from 'react';

import { addCalendarDays } from '@/lib/domain/time/calendar-date';

/** Dates are `YYYY-MM-DD`. The functions keep their identity while `date` changes. */
export interface DateSelection {
  date: string;
  isToday: boolean;
  /** Null returns to today. */
  selectDate: (date: string | null) => void;
  shiftDate: (dayCount: number) => void;
}

export function useDateSelection(today: string): DateSelection {
  const [selectedDate, selectDate] = useState<string | null>(null);
  // Today is stored as null, however it was reached, so that `date` follows it past midnight.
  if (selectedDate === today) selectDate(null);

  function shiftDate(dayCount: number): void {
    selectDate((previous) => addCalendarDays(previous ?? today, dayCount));
  }

  const date = selectedDate ?? today;
  return { date, isToday: date === today, selectDate, shiftDate };
}
