import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { formatFileName } from '@/lib/platform/i18n/format-file-name';
import { useServices } from '@/lib/platform/services/services-context';
import type { Settings } from '@/lib/platform/settings/settings';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { useLocale } from '@/lib/platform/settings/use-locale';

import type { CalendarEvent } from './calendar-events';

async function encodeEvents(
  events: CalendarEvent[],
  alarm: Settings['calendarAlarm'],
): Promise<Uint8Array<ArrayBuffer>> {
  const { formatIcs } = await import('./format-ics');
  return new TextEncoder().encode(formatIcs(events, { alarm, createdAt: new Date() }));
}

/** Shares events as an .ics file named after `subject`, with the remembered alarm. */
export function useShareEvents(subject: string): UseMutationResult<void, Error, CalendarEvent[]> {
  const { t } = useLocale();
  const { files } = useServices();
  const alarm = useSettings((settings) => settings.calendarAlarm);
  return useMutation({
    mutationFn: async (events: CalendarEvent[]) => {
      await files.shareFile({
        fileName: formatFileName(`${t('app.name')} ${subject}`, 'ics'),
        mimeType: 'text/calendar',
        bytes: await encodeEvents(events, alarm),
      });
    },
  });
}
