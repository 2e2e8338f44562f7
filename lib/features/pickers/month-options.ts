import { padTwoDigits } from '@/lib/domain/input/normalize-input';
import type { Locale } from '@/lib/platform/i18n/locale';

export function listMonthOptions({
  formatCalendarDate,
}: Locale): { value: string; label: string }[] {
  return Array.from({ length: 12 }, (_, index) => ({
    value: String(index + 1),
    label: formatCalendarDate(`2000-${padTwoDigits(index + 1)}-01`, 'month'),
  }));
}
