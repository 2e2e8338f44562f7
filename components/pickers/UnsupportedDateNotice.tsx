import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import {
  isSupportedDate,
  MAX_SUPPORTED_YEAR,
  MIN_SUPPORTED_YEAR,
} from '@/lib/domain/time/supported-dates';
import { useLocale } from '@/lib/platform/settings/use-locale';

/** For a screen that shows `clampToSupportedDate(today)`. Renders nothing for a supported `today`. */
export function UnsupportedDateNotice({ today }: { today: string }): ReactElement | null {
  const { t, formatCalendarDate } = useLocale();
  if (isSupportedDate(today)) return null;
  const message = t('errors.unsupportedDeviceDate', {
    date: formatCalendarDate(today, 'long'),
    min: MIN_SUPPORTED_YEAR,
    max: MAX_SUPPORTED_YEAR,
  });
  return <Notice tone="warning" icon="time-outline" message={message} />;
}
