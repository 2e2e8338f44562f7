import { createContext, use } from 'react';

import type { Content } from '@/content/languages';
import type { MonthReckoning, OptionalGroup, Tradition } from '@/lib/domain/calendar/customs';
import type { PlaceCalendar } from '@/lib/domain/calendar/place-calendar';
import type { StoredPlace } from '@/lib/features/pickers/place-input';
import type { Zones } from '@/lib/features/pickers/use-zones';
import type { Locale } from '@/lib/platform/i18n/locale';

/** The user's place and customs, with the text that describes them. Presenters take it whole. */
export interface CalendarContext {
  place: StoredPlace;
  zones: Zones;
  calendar: PlaceCalendar;
  content: Content['calendar'];
  locale: Locale;
  reckoning: MonthReckoning;
  tradition: Tradition;
  visibleGroups: readonly OptionalGroup[];
}

export const CalendarProvider = createContext<CalendarContext | null>(null);

export function useCalendarContext(): CalendarContext {
  const context = use(CalendarProvider);
  if (!context) throw new Error('useCalendarContext must be called inside a CalendarGate');
  return context;
}
