import { differenceInYears } from 'date-fns/differenceInYears';

import type { SadeSatiCycle } from '@/lib/domain/astrology/sade-sati';
import { containsInstant, type TimeSpan } from '@/lib/domain/time/time-span';
import type { Locale } from '@/lib/platform/i18n/locale';

/** Where `instant` falls among the `cycles` of `lifetime`. */
export function describeSadeSatiStatus(
  cycles: readonly SadeSatiCycle[],
  lifetime: TimeSpan,
  instant: Date,
  { t, formatDeviceTime }: Locale,
): { title: string; detail: string } {
  if (!containsInstant(lifetime, instant)) {
    return {
      title: t('transits:sadeSati.status.outside'),
      detail: t('transits:sadeSati.status.outsideDetail'),
    };
  }

  const cycle = cycles.find(({ to }) => instant < to);
  const stay = cycle?.stays.find(({ to }) => instant < to);
  if (!cycle || !stay) {
    return {
      title: t('transits:sadeSati.status.inactive'),
      detail: t('transits:sadeSati.status.noneLeft'),
    };
  }
  if (containsInstant(stay, instant)) {
    return {
      title: t(`transits:sadeSati.phases.${stay.phase}.status`),
      detail: t('transits:sadeSati.status.ends', { date: formatDeviceTime(cycle.to, 'long') }),
    };
  }
  const date = formatDeviceTime(stay.from, 'long');
  return containsInstant(cycle, instant)
    ? {
        title: t('transits:sadeSati.status.paused'),
        detail: t('transits:sadeSati.status.resumes', { date }),
      }
    : {
        title: t('transits:sadeSati.status.inactive'),
        detail: t('transits:sadeSati.status.begins', { date }),
      };
}

export function describeCycleAges(cycle: TimeSpan, lifetime: TimeSpan, { t }: Locale): string {
  if (cycle.from < lifetime.from) return t('transits:sadeSati.agesFromBirth');
  const startAge = differenceInYears(cycle.from, lifetime.from);
  const endAge = differenceInYears(cycle.to, lifetime.from);
  return t('transits:sadeSati.ages', { startAge, endAge });
}
