import type { NotableEvent } from '@/lib/domain/readings';
import type { Locale } from '@/lib/platform/i18n/locale';

import { getPositionNames } from './factor-labels';

export function getNotableEventName(event: NotableEvent, { t, names }: Locale): string {
  if (event.kind === 'syzygy') return t(`horoscope:moonShapes.${event.phase}`);
  if (event.kind === 'eclipse') {
    return t(`horoscope:notable.eclipses.${event.eclipse.kind}`, { context: event.eclipse.type });
  }
  return t(event.kind === 'reentry' ? 'transits:events.return' : 'transits:events.ingress', {
    body: names.getBodyName(event.body),
    sign: names.getSignName(event.sign),
  });
}

/** When and where the event falls, with its house counted from `readingSign`. */
export function describeNotableEvent(
  event: NotableEvent,
  readingSign: number,
  locale: Locale,
): string {
  return locale.t('horoscope:notable.detail', {
    ...getPositionNames(event, readingSign, locale),
    date: locale.formatDeviceTime(event.instant, 'dayMonth'),
    time: locale.formatDeviceTime(event.instant, 'time'),
  });
}

export function getNotableEventNote(event: NotableEvent, { t }: Locale): string {
  if (event.kind === 'syzygy') return t(`horoscope:notable.notes.${event.phase}`);
  if (event.kind === 'eclipse') return t(`horoscope:notable.notes.${event.eclipse.kind}`);
  return t(`horoscope:notable.notes.${event.kind === 'reentry' ? 'reentry' : 'ingress'}`);
}
