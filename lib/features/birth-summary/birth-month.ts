import {
  type ChartWindow,
  listChangeInstants,
  resolveLimb,
  resolveStepFunction,
  type Uncertain,
} from '@/lib/domain/astrology';
import type { MonthReckoning } from '@/lib/domain/calendar/customs';
import { getLunarDate } from '@/lib/domain/calendar/lunar-months';
import { getLunarMonthName } from '@/lib/features/calendar/lunar-date-text';
import type { Locale } from '@/lib/platform/i18n/locale';

/** For example "Ashadha (Purnimanta)". */
export function describeBirthMonth(
  chartWindow: ChartWindow,
  reckoning: MonthReckoning,
  locale: Locale,
): Uncertain<string> {
  const { t } = locale;
  // In either reckoning, a month ends with a tithi.
  const steps = listChangeInstants(resolveLimb(chartWindow, 'tithi'));
  return resolveStepFunction(chartWindow, steps, (instant) =>
    t('summary:month', {
      month: getLunarMonthName(getLunarDate(instant), reckoning, locale),
      reckoning: t(`calendar:reckonings.${reckoning}.name`),
    }),
  );
}
